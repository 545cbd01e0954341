import {useTranslation} from 'react-i18next';
import MenuList from '../../../components/layout/MenuList.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import WorkPanel from '../../../components/panels/WorkPanel.jsx';
import ScanPanel from '../../../components/scan/ScanPanel.jsx';
import useScanNavigation from '../../../hooks/scan/useScanNavigation.js';
import useLayout from '../../../hooks/session/useLayout.js';
import {PUT_AWAY_PANEL} from './homeEntries.js';
import {BIN_TASK_ICONS} from './useBinTaskProps.jsx';

export default function CountMoveScreen({navigation}) {
  const {t} = useTranslation('inventory');
  const {isWide} = useLayout();
  const scan = useScanNavigation();
  const entries = Object.entries({
    PutAway: PUT_AWAY_PANEL.icon,
    ...BIN_TASK_ICONS,
  }).map(([screen, icon]) => ({
    icon,
    label: t(`${screen}.title`),
    description: t(`${screen}.description`),
    onPress: () => navigation.navigate(screen),
  }));
  return (
    <Screen
      isFullWidth
      worksOffline
      title={t('title')}
      toolbar={<ScanPanel scan={scan} prompt={t('scanBin')} />}>
      <MenuList entries={entries} minCellWidth={290} />
      {isWide && <WorkPanel panel={PUT_AWAY_PANEL} rowCount={15} />}
    </Screen>
  );
}
