import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import SelectField from '../../../components/form/SelectField.jsx';
import useFormField from '../../../hooks/records/useFormField.js';
import useResource from '../../../hooks/records/useResource.js';
import {getErrorMessage} from '../../../utils/errorMessages.js';

/** Returns, for example, "America / New York". */
export function formatTimeZone(timeZone) {
  return timeZone.replace(/_/g, ' ').replace(/\//g, ' / ');
}

export default function TimeZoneField() {
  const {t} = useTranslation();
  const {value} = useFormField('timeZone');
  const {data: page, error} = useResource('/time-zones');
  const options = useMemo(
    () =>
      (page?.data ?? []).map(({id, name}) => ({
        value: id,
        label: formatTimeZone(id),
        description: name,
      })),
    [page],
  );
  return (
    <SelectField
      name="timeZone"
      label={t('fields.timeZone')}
      hint={t('manage:warehouses.timeZoneHint')}
      initialLabel={formatTimeZone(value)}
      options={options}
      emptyMessage={error ? getErrorMessage(error) : t('loading')}
    />
  );
}
