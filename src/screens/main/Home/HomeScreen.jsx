import {useTranslation} from 'react-i18next';
import ModuleSlot from '../../../components/layout/ModuleSlot.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import ScanPanel from '../../../components/scan/ScanPanel.jsx';
import useScanNavigation from '../../../hooks/scan/useScanNavigation.js';
import useSession from '../../../hooks/session/useSession.js';
import HomeHeader from './HomeHeader.jsx';
import SetupChecklist from './SetupChecklist.jsx';
import TileGrid from './TileGrid.jsx';

export default function HomeScreen({navigation}) {
  const {t} = useTranslation('home');
  const {isPermitted} = useSession();
  const scan = useScanNavigation();
  return (
    <Screen
      isWide
      worksOffline
      header={<HomeHeader />}
      toolbar={
        <ScanPanel
          scan={scan}
          prompt={t('scanPrompt')}
          onPress={() => navigation.navigate('ItemSearch')}
        />
      }>
      <ModuleSlot name="homeNotices" />
      {isPermitted('manage') && <SetupChecklist />}
      <ModuleSlot name="homeNotices" />
      <TileGrid />
    </Screen>
  );
}
