import {
  BULK_EDITED_FIELDS,
  bulkEditSchema,
} from '@aisleworks/domain/features/items/bulkEdit.js';
import {itemInputSchema} from '@aisleworks/domain/features/items/items.js';
import {xor} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Checkbox from '../../../components/base/Checkbox.jsx';
import FieldFrame from '../../../components/form/FieldFrame.jsx';
import NumberField from '../../../components/form/NumberField.jsx';
import SelectField from '../../../components/form/SelectField.jsx';
import TextField from '../../../components/form/TextField.jsx';
import BulkButton from '../../../components/lists/BulkButton.jsx';
import useFormField from '../../../hooks/records/useFormField.js';

const INITIAL_VALUES = {
  fieldNames: [],
  ...Object.fromEntries(BULK_EDITED_FIELDS.map(name => [name, null])),
};

const SupplierField = props => (
  <SelectField isClearable url="/suppliers" {...props} />
);
const FIELD_COMPONENTS = {category: TextField, supplierId: SupplierField};

function ChosenFields() {
  const {t} = useTranslation('items');
  const {value: fieldNames, setValue, error} = useFormField('fieldNames');
  const getLabel = name => t(`common:fields.${name.replace(/Id$/, 'Name')}`);

  function renderField(name) {
    const Field = FIELD_COMPONENTS[name] ?? NumberField;
    const isChosen = fieldNames.includes(name);
    const isClearable = itemInputSchema.shape[name].safeParse(null).success;
    return (
      <View key={name}>
        <Checkbox
          label={getLabel(name)}
          isChecked={isChosen}
          onChange={() => setValue(xor(fieldNames, [name]))}
        />
        {isChosen && (
          <Field
            name={name}
            label={t('bulk.newValue', {label: getLabel(name).toLowerCase()})}
            hint={isClearable && t('bulk.clearHint')}
          />
        )}
      </View>
    );
  }

  return (
    <FieldFrame label={t('bulk.fields')} error={error}>
      {BULK_EDITED_FIELDS.map(renderField)}
    </FieldFrame>
  );
}

export default function EditItemsButton({selection}) {
  const {t} = useTranslation('items');
  return (
    <BulkButton
      selection={selection}
      icon="pencil-outline"
      label={t('bulk.edit')}
      schema={bulkEditSchema}
      initialValues={INITIAL_VALUES}
      buildRequest={({id, version}, changes) => ({
        method: 'PATCH',
        url: `/items/${id}`,
        data: {...changes, version},
      })}>
      <ChosenFields />
    </BulkButton>
  );
}
