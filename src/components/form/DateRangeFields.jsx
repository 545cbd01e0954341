import {useTranslation} from 'react-i18next';
import DateField from './DateField.jsx';
import FieldRow from './FieldRow.jsx';

export function getMonthToDate(today) {
  return {from: `${today.slice(0, 8)}01`, to: today};
}

export default function DateRangeFields() {
  const {t} = useTranslation('exchange');
  return (
    <FieldRow minWidth={170}>
      <DateField name="from" label={t('export.from')} />
      <DateField name="to" label={t('export.to')} />
    </FieldRow>
  );
}
