import {partnerInputSchema} from '@aisleworks/domain/features/partners/partners.js';
import {useTranslation} from 'react-i18next';
import AddressFields from './AddressFields.jsx';
import FormDialog from './FormDialog.jsx';
import TextField from './TextField.jsx';
import useRecordEditor from './useRecordEditor.jsx';

/** Adds a record to `collection`, `customers` or `suppliers`, and awaits `onCreated(record)`. */
export default function NewPartnerDialog({collection, onCreated, onClose}) {
  const {t} = useTranslation();
  const {saveRecord, mergeDialog} = useRecordEditor(
    {url: `/${collection}`, schema: partnerInputSchema},
    collection,
  );
  return (
    <FormDialog
      title={t(`manage:${collection}.new`)}
      submitLabel={t(`manage:${collection}.add`)}
      schema={partnerInputSchema}
      initialValues={{name: ''}}
      onSubmit={values => saveRecord(values).then(onCreated)}
      onClose={onClose}>
      <TextField autoFocus name="name" label={t('fields.name')} />
      <TextField
        isCode
        name="email"
        inputMode="email"
        label={t('fields.email')}
      />
      <AddressFields name="address" />
      {mergeDialog}
    </FormDialog>
  );
}
