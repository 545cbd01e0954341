import {taxCodeInputSchema} from '@aisleworks/domain/features/pricing/taxCodes.js';
import {useTranslation} from 'react-i18next';
import Notice from '../../../components/base/Notice.jsx';
import FieldRow from '../../../components/form/FieldRow.jsx';
import NumberField from '../../../components/form/NumberField.jsx';
import TextField from '../../../components/form/TextField.jsx';
import RecordFormScreen from '../../../components/records/RecordFormScreen.jsx';

export default function TaxCodeFormScreen({route}) {
  const {t} = useTranslation();
  const id = route.params?.id;
  return (
    <RecordFormScreen
      id={id}
      title={t(id ? 'manage:taxCodes.edit' : 'manage:taxCodes.new')}
      url="/tax-codes"
      schema={taxCodeInputSchema}
      defaultValues={{name: '', ratePct: null}}>
      {({record, renderActions}) => (
        <>
          {record && <Notice message={t('pricing:taxCodes.editNotice')} />}
          <FieldRow>
            <TextField name="name" label={t('fields.name')} />
            <NumberField name="ratePct" label={t('fields.ratePct')} />
          </FieldRow>
          <TextField
            name="accountingName"
            label={t('fields.accountingName')}
            hint={t('pricing:taxCodes.accountingHint')}
          />
          {renderActions({deleteMessage: t('pricing:taxCodes.deleteMessage')})}
        </>
      )}
    </RecordFormScreen>
  );
}
