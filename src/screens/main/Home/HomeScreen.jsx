import {useTranslation} from 'react-i18next';
import ScanPanel from '../../../components/scan/ScanPanel.jsx';
import Screen from '../../../components/Screen.jsx';
import useScanNavigation from '../../../hooks/useScanNavigation.js';
import useSession from '../../../hooks/useSession.js';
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
      {isPermitted('manage') && <SetupChecklist />}
      <TileGrid />
    </Screen>
  );
}
