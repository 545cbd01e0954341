import {EXPORT_DATE_FORMATS} from '@aisleworks/domain/features/exchange/accounting.js';
import {EXPORT_FORMATS} from '@aisleworks/domain/features/exchange/accountingExports.js';
import dayjs from 'dayjs';
import {useTranslation} from 'react-i18next';
import NumberField from '../../../components/form/NumberField.jsx';
import SelectField from '../../../components/form/SelectField.jsx';
import TextField from '../../../components/form/TextField.jsx';

const EXAMPLE_DATE = '2028-03-30';

export default function AccountingSettingsFields({format}) {
  const {t} = useTranslation('exchange', {keyPrefix: 'accounting'});
  const {family, settingsShape} = EXPORT_FORMATS[format];
  return (
    <>
      {Object.keys(settingsShape).map(name => (
        <TextField
          key={name}
          isCode
          name={name}
          label={t(name)}
          hint={t(`${name}Hint`, {context: family})}
        />
      ))}
      <SelectField
        name="dateFormat"
        label={t('dateFormat')}
        hint={t('dateFormatHint')}
        options={EXPORT_DATE_FORMATS.map(value => ({
          value,
          label: value,
          description: dayjs(EXAMPLE_DATE).format(value),
        }))}
      />
      {family !== 'journal' && (
        <NumberField
          name="paymentDays"
          label={t('paymentDays')}
          hint={t('paymentDaysHint')}
        />
      )}
    </>
  );
}
