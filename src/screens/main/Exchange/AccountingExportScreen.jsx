import {
  ACCOUNTING_FORMATS,
  EXPORT_DATE_FORMATS,
} from '@aisleworks/domain/features/exchange/accounting.js';
import dayjs from 'dayjs';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import AppText from '../../../components/base/AppText.jsx';
import QuantityStrip from '../../../components/base/QuantityStrip.jsx';
import SectionTitle from '../../../components/base/SectionTitle.jsx';
import DateRangeFields, {
  getMonthToDate,
} from '../../../components/form/DateRangeFields.jsx';
import FormScreen from '../../../components/form/FormScreen.jsx';
import NumberField from '../../../components/form/NumberField.jsx';
import SelectField from '../../../components/form/SelectField.jsx';
import TextField from '../../../components/form/TextField.jsx';
import CardList from '../../../components/layout/CardList.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import useMoneyFormatter from '../../../hooks/session/useMoneyFormatter.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {formatDate} from '../../../utils/format.js';
import DownloadCard from './DownloadCard.jsx';
import EscapedTextNotice from './EscapedTextNotice.jsx';
import ExportScreen from './ExportScreen.jsx';
import useAccountingExport from './useAccountingExport.js';

const EXAMPLE_DATE = '2028-03-30';

function FileList({format, result: {files, escapedTexts, options}}) {
  const {t} = useTranslation('exchange');
  const formatAmount = useMoneyFormatter();
  const [isExact, setIsExact] = useState(false);
  const {source} = ACCOUNTING_FORMATS[format];
  return (
    <CardList
      records={files}
      getKey={file => file.part}
      header={
        files.length > 0 && (
          <>
            <EscapedTextNotice
              escapedTexts={escapedTexts}
              isExact={isExact}
              onChange={setIsExact}
            />
            <AppText variant="caption">
              {t('accounting.filesHint', {count: files.length})}
            </AppText>
          </>
        )
      }
      empty={{
        icon: 'calendar-blank-outline',
        title: t(`accounting.${source}.empty`),
        message: t('accounting.emptyHint'),
      }}
      renderRecord={({part, from, to, documentCount, total}) => (
        <DownloadCard
          title={t('accounting.file', {part, count: files.length})}
          subtitle={
            from === to
              ? formatDate(from)
              : t('accounting.dateRange', {
                  from: formatDate(from),
                  to: formatDate(to),
                })
          }
          exportName={format}
          fileName={`${format}-${options.from}-to-${options.to}-${part}.csv`}
          params={{...options, part, exactNames: isExact}}>
          <QuantityStrip
            values={[
              [t(`accounting.${source}.documents`), documentCount],
              [t('accounting.total'), formatAmount(total)],
            ]}
          />
        </DownloadCard>
      )}
    />
  );
}

function AccountingExport({format}) {
  const {t} = useTranslation('exchange');
  const {today, warehouse} = useWarehouse();
  const {form, result, clearResult} = useAccountingExport(
    format,
    getMonthToDate(today),
  );
  const {source, settingsShape} = ACCOUNTING_FORMATS[format];
  const screenProps = {
    title: t(`accounting.${format}`),
    subtitle: warehouse.name,
  };

  if (result) {
    return (
      <Screen
        {...screenProps}
        hasList
        footer={
          <AppButton
            variant="outline"
            label={t('accounting.change')}
            onPress={clearResult}
          />
        }>
        <FileList format={format} result={result} />
      </Screen>
    );
  }
  return (
    <FormScreen
      {...screenProps}
      form={form}
      submitLabel={t(`accounting.${source}.submit`)}>
      <SectionTitle>{t(`accounting.${source}.period`)}</SectionTitle>
      <DateRangeFields />
      <SectionTitle>{t('accounting.settings')}</SectionTitle>
      {Object.keys(settingsShape).map(name => (
        <TextField
          key={name}
          isCode
          name={name}
          label={t(`accounting.${name}`)}
          hint={t(`accounting.${name}Hint`)}
        />
      ))}
      <SelectField
        name="dateFormat"
        label={t('accounting.dateFormat')}
        hint={t('accounting.dateFormatHint')}
        options={EXPORT_DATE_FORMATS.map(value => ({
          value,
          label: value,
          description: dayjs(EXAMPLE_DATE).format(value),
        }))}
      />
      <NumberField name="paymentDays" label={t('accounting.paymentDays')} />
    </FormScreen>
  );
}

export default function AccountingExportScreen({navigation, route}) {
  const format = route.params?.format;
  return Object.keys(ACCOUNTING_FORMATS).includes(format) ? (
    <AccountingExport format={format} />
  ) : (
    <ExportScreen navigation={navigation} />
  );
}
