import {useTranslation} from 'react-i18next';
import MenuList from '../../../components/MenuList.jsx';
import ScanPanel from '../../../components/scan/ScanPanel.jsx';
import Screen from '../../../components/Screen.jsx';
import useScanNavigation from '../../../hooks/useScanNavigation.js';
import {BIN_TASK_ICONS} from './BinTaskScreen.jsx';

export default function CountMoveScreen({navigation}) {
  const {t} = useTranslation('countMove');
  const scan = useScanNavigation();
  const entries = Object.entries(BIN_TASK_ICONS).map(([screen, icon]) => ({
    icon,
    label: t(`${screen}.title`),
    description: t(`${screen}.description`),
    onPress: () => navigation.navigate(screen),
  }));
  return (
    <Screen
      worksOffline
      title={t('title')}
      toolbar={<ScanPanel scan={scan} prompt={t('scanBin')} />}>
      <MenuList entries={entries} />
    </Screen>
  );
}
