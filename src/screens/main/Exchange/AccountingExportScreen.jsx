import {ACCOUNTING_FORMATS} from '@aisleworks/domain/features/exchange/accounting.js';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import SectionTitle from '../../../components/base/SectionTitle.jsx';
import DateRangeFields, {
  getMonthToDate,
} from '../../../components/form/DateRangeFields.jsx';
import FormScreen from '../../../components/form/FormScreen.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import AccountingFileList from './AccountingFileList.jsx';
import AccountingSettingsFields from './AccountingSettingsFields.jsx';
import ExportScreen from './ExportScreen.jsx';
import useAccountingExport from './useAccountingExport.js';

function FileList({format, result: {files, escapedTexts, options}}) {
  const {t} = useTranslation('exchange', {keyPrefix: 'accounting'});
  const {family} = ACCOUNTING_FORMATS[format];
  return (
    <AccountingFileList
      files={files}
      escapedTexts={escapedTexts}
      hint={t('filesHint', {count: files.length})}
      countLabel={t(`${family}.documents`)}
      describeFile={({part}) => ({
        url: `/exports/${format}`,
        fileName: `${format}-${options.from}-to-${options.to}-${part}.csv`,
        params: {...options, part},
      })}
      empty={{
        icon: 'calendar-blank-outline',
        title: t(`${family}.empty`),
        message: t('emptyHint'),
      }}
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
  const {family} = ACCOUNTING_FORMATS[format];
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
      submitLabel={t(`accounting.${family}.submit`)}>
      <SectionTitle>{t(`accounting.${family}.period`)}</SectionTitle>
      <DateRangeFields />
      <SectionTitle>{t('accounting.settings')}</SectionTitle>
      <AccountingSettingsFields format={format} />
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
