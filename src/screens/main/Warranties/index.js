import {createOrderSearchKind} from '../../../utils/orderSearchKind.js';
import createReportScreen from '../Reports/createReportScreen.jsx';
import ClaimListScreen from './ClaimListScreen.jsx';
import ClaimRepairScreen from './ClaimRepairScreen.jsx';
import {CLAIM_REPORT} from './claimReport.js';
import ClaimScreen from './ClaimScreen.jsx';
import CustomerPropertyNotice from './CustomerPropertyNotice.jsx';
import CustomerUnitsTable from './CustomerUnitsTable.jsx';
import SoldUnitSection from './SoldUnitSection.jsx';

const permission = 'viewClaims';
const icon = 'shield-check-outline';

const isVisible = state => Boolean(state.list('companies')[0]?.hasSoldSerials);

export default {
  screens: [
    {name: 'WarrantyClaims', component: ClaimListScreen, permission},
    {
      name: 'WarrantyClaim',
      component: ClaimScreen,
      fallbackScreen: 'WarrantyClaims',
      permission,
    },
    {
      name: 'ClaimRepair',
      component: ClaimRepairScreen,
      fallbackScreen: 'WarrantyClaims',
      permission: 'handleClaims',
    },
    createReportScreen(CLAIM_REPORT),
  ],
  menuEntries: [
    {
      section: 'sell',
      position: 70,
      label: 'warranties:title',
      icon,
      screen: 'WarrantyClaims',
      permission,
      isVisible,
      getCount: ({state}) => state.list('warrantyClaims').length,
    },
  ],
  reportEntries: [{...CLAIM_REPORT, isVisible}],
  scanTargets: [
    {
      permission,
      acceptsRemote: true,
      getRoute: ({collection, record}) =>
        collection === 'warrantyClaims' && ['WarrantyClaim', {id: record.id}],
    },
    {
      permission: 'lookup',
      priority: 10,
      getRoute: ({collection, record}) =>
        collection === 'warrantyClaims' && [
          'Item',
          {id: record.itemId, lotOrSerial: record.serial},
        ],
    },
  ],
  searchKinds: [
    createOrderSearchKind({
      kind: 'warrantyClaims',
      position: 95,
      icon,
      permission,
      screen: 'WarrantyClaim',
      screenPermission: permission,
      detailField: 'serial',
      listTexts: claim => [claim.number, claim.serial],
    }),
  ],
  lotSections: [
    {permission: 'lookup', component: CustomerPropertyNotice},
    {permission, component: SoldUnitSection},
  ],
  customerSections: [{permission, component: CustomerUnitsTable}],
};
