import {compact, uniq} from 'es-toolkit';
import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import EntryListField from '../../../components/form/EntryListField.jsx';
import FieldRow from '../../../components/form/FieldRow.jsx';
import NumberField from '../../../components/form/NumberField.jsx';
import SelectField from '../../../components/form/SelectField.jsx';
import TextField from '../../../components/form/TextField.jsx';

/** The form fields of an item's packs, and of its defaults once it has one. */
export default function PackFields() {
  const {t} = useTranslation();
  const {packs} = useFormikContext().values;
  const options = uniq(compact(packs.map(({name}) => name.trim()))).map(
    name => ({value: name, label: name}),
  );
  return (
    <>
      <EntryListField
        name="packs"
        getTitle={index => t('pricing:packs.entry', {index})}
        addLabel={t('pricing:packs.add')}
        emptyEntry={{name: '', qty: null, barcode: ''}}
        renderFields={path => (
          <FieldRow>
            <TextField
              name={`${path}.name`}
              label={t('pricing:packs.name')}
              placeholder={t('pricing:packs.nameExample')}
            />
            <NumberField name={`${path}.qty`} label={t('pricing:packs.qty')} />
            <TextField
              isCode
              name={`${path}.barcode`}
              label={t('pricing:packs.barcode')}
            />
          </FieldRow>
        )}
      />
      {options.length > 0 && (
        <FieldRow>
          {['purchasePackName', 'salesPackName'].map(name => (
            <SelectField
              key={name}
              isClearable
              name={name}
              label={t(`fields.${name}`)}
              options={options}
            />
          ))}
        </FieldRow>
      )}
    </>
  );
}
