import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import Notice from '../../../components/base/Notice.jsx';
import AccessFields from '../../../components/form/AccessFields.jsx';
import FormScreen from '../../../components/form/FormScreen.jsx';
import TextField from '../../../components/form/TextField.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import CopyableText from './CopyableText.jsx';
import useApiKeyForm from './useApiKeyForm.js';

export default function ApiKeyFormScreen({navigation}) {
  const {t} = useTranslation('integrations');
  const {warehouse} = useWarehouse();
  const {form, apiKey} = useApiKeyForm(warehouse.id);
  return apiKey ? (
    <Screen
      title={t('keys.new')}
      subtitle={apiKey.name}
      footer={
        <AppButton label={t('common:done')} onPress={navigation.goBack} />
      }>
      <Notice tone="warning" message={t('keys.shownOnce')} />
      <CopyableText label={t('keys.token')} text={apiKey.token} />
    </Screen>
  ) : (
    <FormScreen
      form={form}
      title={t('keys.new')}
      submitLabel={t('keys.create')}>
      <TextField
        name="name"
        label={t('common:fields.name')}
        hint={t('keys.nameHint')}
      />
      <AccessFields warehouseName={warehouse.name} />
    </FormScreen>
  );
}
