import {FIXED_VALUE_HEADER} from '@aisleworks/domain/features/exchange/importOptions.js';
import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import SelectField from '../../../components/form/SelectField.jsx';
import TextField from '../../../components/form/TextField.jsx';
import useFormField from '../../../hooks/records/useFormField.js';
import {metrics} from '../../../utils/theme.js';

/** Chooses which of the file's `headers` holds the column `name`, or one value for all rows. */
export default function ColumnField({name, column, headers}) {
  const {t} = useTranslation('exchange');
  const {value: chosenHeader} = useFormField(`mapping.${name}`);
  const sample = headers.find(header => header.name === chosenHeader)?.sample;
  const label = t(`columns.${name}`);
  const options = compact([
    (!column.isRequired || column.alternative) && {
      value: null,
      label: t('mapping.none'),
    },
    !column.isComparedOnly && {
      value: FIXED_VALUE_HEADER,
      label: t('mapping.fixed'),
    },
    ...headers.map(header => ({
      value: header.name,
      label: header.name,
      description: header.sample,
    })),
  ]);
  return (
    <View style={styles.fields}>
      <SelectField
        name={`mapping.${name}`}
        label={column.isRequired ? t('mapping.required', {label}) : label}
        hint={sample ? t('mapping.sample', {sample}) : undefined}
        options={options}
      />
      {chosenHeader === FIXED_VALUE_HEADER && (
        <TextField
          name={`fixedValues.${name}`}
          label={t('mapping.fixedValue', {label})}
          isCode={column.type !== 'text'}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({fields: {gap: metrics.gap}});
