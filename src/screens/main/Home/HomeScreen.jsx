import {useTranslation} from 'react-i18next';
import ModuleSlot from '../../../components/layout/ModuleSlot.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import WideHeader from '../../../components/layout/WideHeader.jsx';
import ScanPanel from '../../../components/scan/ScanPanel.jsx';
import useScanNavigation from '../../../hooks/scan/useScanNavigation.js';
import useLayout from '../../../hooks/session/useLayout.js';
import useSession from '../../../hooks/session/useSession.js';
import HomeHeader from './HomeHeader.jsx';
import SetupChecklist from './SetupChecklist.jsx';
import TileGrid from './TileGrid.jsx';
import WorkToday from './WorkToday.jsx';

export default function HomeScreen({navigation}) {
  const {t} = useTranslation('home');
  const {isPermitted} = useSession();
  const {isWide} = useLayout();
  const scan = useScanNavigation();
  return (
    <Screen
      isFullWidth
      worksOffline
      header={
        isWide ? (
          <WideHeader title={t('common:home')}>
            <ModuleSlot name="homeStatus" />
          </WideHeader>
        ) : (
          <HomeHeader />
        )
      }
      toolbar={
        <ScanPanel
          scan={scan}
          prompt={t(isWide ? 'search:scanPrompt' : 'search:prompt')}
          onPress={() => navigation.navigate('Search')}
        />
      }>
      {isPermitted('manage') && <SetupChecklist />}
      <ModuleSlot name="homeNotices" />
      {isWide ? <WorkToday /> : <TileGrid />}
    </Screen>
  );
}
