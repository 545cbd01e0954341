import {dateField, makeOptional} from '@aisleworks/domain/common/fields.js';
import {mapValues} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import useResource from '../../hooks/records/useResource.js';
import DateField from '../form/DateField.jsx';
import FieldRow from '../form/FieldRow.jsx';
import FormDialog from '../form/FormDialog.jsx';
import SelectField from '../form/SelectField.jsx';
import {listFilterParamNames} from './useListView.js';

/** Returns the label of the `value` of a filter with `options`, or with the list route `url`. A text value is its own label. */
export function useFilterValueLabel(
  {options, url, isText, buildOption},
  value,
) {
  const {data: record} = useResource(
    url && !isText && value && `${url}/${encodeURIComponent(value)}`,
  );
  return url && !isText
    ? record && (buildOption?.(record).label ?? record.name)
    : (options?.find(option => option.value === value)?.label ?? value);
}

function FilterField({filter, value}) {
  const {t} = useTranslation('lists');
  const {name, label, isDateRange, ...choices} = filter;
  const initialLabel = useFilterValueLabel(filter, value);
  return isDateRange ? (
    <FieldRow minWidth={170}>
      <DateField name={`${name}From`} label={t('from', {label})} />
      <DateField name={`${name}To`} label={t('to', {label})} />
    </FieldRow>
  ) : (
    <SelectField
      key={initialLabel}
      isClearable
      name={name}
      label={label}
      initialLabel={initialLabel}
      {...choices}
    />
  );
}

/** Edits the view's `filters`, and its sort among `sortColumns`, for where there are no column headings. */
export default function FilterDialog({view, filters, sortColumns, onClose}) {
  const {t} = useTranslation('lists');
  const sortOptions = sortColumns.flatMap(({name, label}) => [
    {value: name, label: t('ascending', {label})},
    {value: `-${name}`, label: t('descending', {label})},
  ]);
  const fields =
    sortOptions.length > 0
      ? [...filters, {name: 'sort', label: t('sortBy'), options: sortOptions}]
      : filters;
  const shape = Object.fromEntries(
    fields.flatMap(filter =>
      listFilterParamNames(filter).map(name => [
        name,
        makeOptional(filter.isDateRange ? dateField : z.string()),
      ]),
    ),
  );

  return (
    <FormDialog
      title={t('filter')}
      schema={z.object(shape)}
      initialValues={mapValues(
        shape,
        (schema, name) => view.params[name] ?? null,
      )}
      submitLabel={t('apply')}
      onSubmit={view.updateView}
      onClose={onClose}>
      {fields.map(filter => (
        <FilterField
          key={filter.name}
          filter={filter}
          value={view.params[filter.name]}
        />
      ))}
    </FormDialog>
  );
}
