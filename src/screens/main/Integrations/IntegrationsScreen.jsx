import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {useSelector} from 'react-redux';
import AppText from '../../../components/base/AppText.jsx';
import MenuList from '../../../components/layout/MenuList.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import {showErrorToast} from '../../../utils/toasts.js';
import CopyableText from './CopyableText.jsx';

export default function IntegrationsScreen({navigation}) {
  const {t} = useTranslation('integrations');
  const apiUrl = useSelector(state => `${state.auth.serverUrl}/api`);
  const buildEntry = (name, icon, onPress) => ({
    label: t(`${name}.title`),
    description: t(`${name}.description`),
    icon,
    onPress,
  });
  return (
    <Screen title={t('title')}>
      <AppText variant="caption">{t('intro')}</AppText>
      <MenuList
        entries={[
          buildEntry('keys', 'key-outline', () =>
            navigation.navigate('ApiKeys'),
          ),
          buildEntry('webhooks', 'webhook', () =>
            navigation.navigate('Webhooks'),
          ),
          buildEntry('reference', 'book-open-outline', () =>
            Linking.openURL(`${apiUrl}/docs`).catch(showErrorToast),
          ),
        ]}
      />
      <CopyableText label={t('apiAddress')} text={apiUrl} />
    </Screen>
  );
}
