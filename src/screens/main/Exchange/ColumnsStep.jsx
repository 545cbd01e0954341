import {IMPORT_COLUMNS} from '@aisleworks/domain/features/exchange/entities.js';
import {
  createColumnFormSchema,
  FIXED_VALUE_HEADER,
  IMPORT_CHOICES,
} from '@aisleworks/domain/features/exchange/importOptions.js';
import {mapValues} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import SectionTitle from '../../../components/base/SectionTitle.jsx';
import FieldRow from '../../../components/form/FieldRow.jsx';
import FormScreen from '../../../components/form/FormScreen.jsx';
import SelectField from '../../../components/form/SelectField.jsx';
import useZodForm from '../../../hooks/records/useZodForm.js';
import ColumnField from './ColumnField.jsx';
import FileCard from './FileCard.jsx';

const FIELD_MIN_WIDTH = 260;

/** Returns the conventions of the columns' types, and every question that has been answered. */
function listChoiceNames(columns, options) {
  const columnTypes = Object.values(columns).map(column => column.type);
  const isRelevant = {
    ...options,
    decimalSeparator: columnTypes.includes('number'),
    dateOrder: columnTypes.includes('date'),
    encoding: false,
  };
  return Object.keys(IMPORT_CHOICES).filter(name => isRelevant[name]);
}

export default function ColumnsStep({entity, importer, ...screenProps}) {
  const {t} = useTranslation('exchange');
  const {file, options, outcome} = importer;
  const {layout} = outcome;
  const columns = IMPORT_COLUMNS[entity];
  const form = useZodForm({
    schema: createColumnFormSchema(entity),
    initialValues: {
      sheet: layout.sheet,
      headerRow: layout.headerRow,
      ...options,
      mapping: mapValues(columns, (column, name) =>
        options.fixedValues?.[name]
          ? FIXED_VALUE_HEADER
          : ((options.mapping ?? layout.mapping)[name] ?? null),
      ),
    },
    onSubmit(values) {
      const needsCheck =
        form.dirty || Object.keys(options).length > 0 || outcome.errors;
      return importer.previewImport(needsCheck ? values : undefined);
    },
  });
  const choiceNames = listChoiceNames(columns, options);
  const listChoices = name =>
    IMPORT_CHOICES[name].map(value => ({
      value,
      label: t(`choices.${name}.${value}`),
    }));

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
      <FileCard file={file} layout={layout} />
      <FieldRow minWidth={FIELD_MIN_WIDTH}>
        {layout.sheets && (
          <SelectField
            name="sheet"
            label={t('mapping.sheet')}
            options={layout.sheets.map(value => ({
              value,
              label: layout.hiddenSheets.includes(value)
                ? t('mapping.hiddenSheet', {name: value})
                : value,
            }))}
            onChoose={({value}) => importer.readLayout({sheet: value})}
          />
        )}
        {options.encoding && (
          <SelectField
            name="encoding"
            label={t('choices.encoding.label')}
            options={listChoices('encoding')}
            onChoose={({value}) => importer.readLayout({encoding: value})}
          />
        )}
        <SelectField
          name="headerRow"
          label={t('mapping.headerRow')}
          options={layout.leadingRows.map(({row, text}) => ({
            value: row,
            label: t('outcome.row', {row}),
            description: text,
          }))}
          onChoose={({value}) =>
            importer.readLayout({
              sheet: layout.sheet,
              encoding: options.encoding,
              headerRow: value,
            })
          }
        />
      </FieldRow>
      <SectionTitle>{t('mapping.question')}</SectionTitle>
      <FieldRow minWidth={FIELD_MIN_WIDTH}>
        {Object.entries(columns).map(([name, column]) => (
          <ColumnField
            key={name}
            name={name}
            column={column}
            headers={layout.headers}
          />
        ))}
      </FieldRow>
      {choiceNames.length > 0 && (
        <SectionTitle>{t('choices.title')}</SectionTitle>
      )}
      <FieldRow minWidth={FIELD_MIN_WIDTH}>
        {choiceNames.map(name => (
          <SelectField
            key={name}
            name={name}
            label={t(`choices.${name}.label`)}
            options={[
              {value: undefined, label: t('choices.automatic')},
              ...listChoices(name),
            ]}
          />
        ))}
      </FieldRow>
    </FormScreen>
  );
}
