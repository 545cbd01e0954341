import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {useSelector} from 'react-redux';
import AppText from '../../../components/base/AppText.jsx';
import Columns from '../../../components/layout/Columns.jsx';
import MenuList from '../../../components/layout/MenuList.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import WorkPanel from '../../../components/panels/WorkPanel.jsx';
import useLayout from '../../../hooks/session/useLayout.js';
import {showErrorToast} from '../../../utils/toasts.js';
import CopyableText from './CopyableText.jsx';
import {API_KEY_PANEL, WEBHOOK_PANEL} from './panels.js';

export default function IntegrationsScreen({navigation}) {
  const {t} = useTranslation('integrations');
  const {isWide} = useLayout();
  const apiUrl = useSelector(state => `${state.auth.serverUrl}/api`);
  const buildEntry = (name, icon, onPress) => ({
    label: t(`${name}.title`),
    description: t(`${name}.description`),
    icon,
    onPress,
  });
  return (
    <Screen isFullWidth title={t('title')}>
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
      {isWide && (
        <Columns>
          <WorkPanel panel={API_KEY_PANEL} rowCount={12} />
          <WorkPanel panel={WEBHOOK_PANEL} rowCount={12} />
        </Columns>
      )}
    </Screen>
  );
}
