import {addDays} from '@aisleworks/domain/common/dates.js';
import {dateField} from '@aisleworks/domain/common/fields.js';
import {useTranslation} from 'react-i18next';
import FilterChips from '../../../components/base/FilterChips.jsx';
import Notice from '../../../components/base/Notice.jsx';
import DateField from '../../../components/form/DateField.jsx';
import useFormField from '../../../hooks/records/useFormField.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';

const PRESET_DAY_COUNTS = [1, 7, 30];

function isPastDate(value, today) {
  return dateField.safeParse(value).success && value < today;
}

/** The form's `dueDate`, with presets counted from `startDate` and a warning when it has passed. */
export default function DueDateField({startDate}) {
  const {t} = useTranslation('rentals');
  const {today} = useWarehouse();
  const {value, setValue} = useFormField('dueDate');
  return (
    <>
      <DateField name="dueDate" label={t('common:fields.dueDate')} />
      <FilterChips
        isWrapped
        options={PRESET_DAY_COUNTS.map(count => ({
          value: addDays(startDate, count),
          label: t('addDays', {count}),
        }))}
        value={value}
        onChange={setValue}
      />
      {isPastDate(value, today) && (
        <Notice tone="warning" message={t('pastDueDate')} />
      )}
    </>
  );
}
