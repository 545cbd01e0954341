import {listQuarantineBalances} from '@aisleworks/domain/features/returns/returnTasks.js';
import {useTranslation} from 'react-i18next';
import MenuList from '../../../components/layout/MenuList.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import WorkPanel from '../../../components/panels/WorkPanel.jsx';
import useLayout from '../../../hooks/session/useLayout.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {QUARANTINE_PANEL} from './homeEntries.js';
import {QUARANTINE_ICON} from './QuarantineScreen.jsx';
import {RETURN_KINDS} from './returnKinds.js';

export default function ReturnsScreen({navigation}) {
  const {t} = useTranslation('returns');
  const {state, warehouse} = useWarehouse();
  const {isWide} = useLayout();
  const quarantine = {
    name: 'Quarantine',
    icon: QUARANTINE_ICON,
    count: listQuarantineBalances({state, warehouseId: warehouse.id}).length,
  };
  const entries = [...RETURN_KINDS, quarantine].map(
    ({name, listScreen, icon, count}) => ({
      icon,
      count,
      label: t(`${name}.title`),
      description: t(`${name}.description`),
      onPress: () => navigation.navigate(listScreen ?? name),
    }),
  );
  return (
    <Screen isFullWidth worksOffline title={t('title')}>
      <MenuList entries={entries} />
      {isWide && <WorkPanel panel={QUARANTINE_PANEL} rowCount={15} />}
    </Screen>
  );
}
