import {DATE_TYPE} from '@aisleworks/domain/features/exchange/dates.js';
import {ENTITY_COLUMNS} from '@aisleworks/domain/features/exchange/entities.js';
import {createCompleteOptionsSchema} from '@aisleworks/domain/features/exchange/importOptions.js';
import {NUMBER_TYPE} from '@aisleworks/domain/features/exchange/numbers.js';
import {mapValues} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import SectionTitle from '../../../components/base/SectionTitle.jsx';
import FieldRow from '../../../components/form/FieldRow.jsx';
import FormScreen from '../../../components/form/FormScreen.jsx';
import SelectField from '../../../components/form/SelectField.jsx';
import useZodForm from '../../../hooks/records/useZodForm.js';
import FileCard from './FileCard.jsx';

const FIELD_MIN_WIDTH = 260;

function listConventionTypes(columns) {
  const columnTypes = Object.values(columns).map(column => column.type);
  return [
    columnTypes.includes('number') && NUMBER_TYPE,
    columnTypes.includes('date') && DATE_TYPE,
  ].filter(Boolean);
}

export default function ColumnsStep({entity, importer, ...screenProps}) {
  const {t} = useTranslation('exchange');
  const {file, options, outcome} = importer;
  const columns = ENTITY_COLUMNS[entity];
  const conventionTypes = listConventionTypes(columns);
  const form = useZodForm({
    schema: createCompleteOptionsSchema(entity),
    initialValues: {
      sheet: outcome.layout.sheet,
      mapping: mapValues(
        columns,
        (column, name) => outcome.layout.mapping[name] ?? null,
      ),
      ...options,
    },
    onSubmit(values) {
      const needsCheck = form.dirty || options.mapping || outcome.errors;
      return importer.previewImport(needsCheck ? values : undefined);
    },
  });
  const headerOptions = outcome.layout.headers.map(({name, sample}) => ({
    value: name,
    label: name,
    description: sample,
  }));

  function renderColumn([name, {isRequired}]) {
    const sample = headerOptions.find(
      ({value}) => value === form.values.mapping[name],
    )?.description;
    const label = t(`columns.${name}`);
    return (
      <SelectField
        key={name}
        name={`mapping.${name}`}
        label={isRequired ? t('mapping.required', {label}) : label}
        hint={sample ? t('mapping.sample', {sample}) : undefined}
        options={
          isRequired
            ? headerOptions
            : [{value: null, label: t('mapping.none')}, ...headerOptions]
        }
      />
    );
  }

  return (
    <FormScreen
      {...screenProps}
      form={form}
      submitLabel={t('mapping.preview')}
      footer={
        <AppButton
          variant="outline"
          label={t('file.chooseAgain')}
          onPress={importer.chooseFile}
        />
      }>
      <FileCard file={file} layout={outcome.layout} />
      {outcome.layout.sheets && (
        <SelectField
          name="sheet"
          label={t('mapping.sheet')}
          options={outcome.layout.sheets.map(value => ({
            value,
            label: outcome.layout.hiddenSheets.includes(value)
              ? t('mapping.hiddenSheet', {name: value})
              : value,
          }))}
          onChoose={({value}) => importer.chooseSheet(value)}
        />
      )}
      <SectionTitle>{t('mapping.question')}</SectionTitle>
      <FieldRow minWidth={FIELD_MIN_WIDTH}>
        {Object.entries(columns).map(renderColumn)}
      </FieldRow>
      {conventionTypes.length > 0 && (
        <SectionTitle>{t('conventions.title')}</SectionTitle>
      )}
      <FieldRow minWidth={FIELD_MIN_WIDTH}>
        {conventionTypes.map(({option, conventions}) => (
          <SelectField
            key={option}
            name={option}
            label={t(`conventions.${option}`)}
            options={[undefined, ...conventions].map(value => ({
              value,
              label: t(`conventions.${value ?? 'automatic'}`),
            }))}
          />
        ))}
      </FieldRow>
    </FormScreen>
  );
}
