import ApprovalListScreen from './ApprovalListScreen.jsx';
import BinFormScreen from './BinFormScreen.jsx';
import BinListScreen from './BinListScreen.jsx';
import BinRangeScreen from './BinRangeScreen.jsx';
import CompanyScreen from './CompanyScreen.jsx';
import createPartnerScreens from './createPartnerScreens.jsx';
import DiscardListScreen from './DiscardListScreen.jsx';
import ManageScreen from './ManageScreen.jsx';
import {MENU_ICONS} from './menuIcons.js';
import UserFormScreen from './UserFormScreen.jsx';
import UserListScreen from './UserListScreen.jsx';
import WarehouseFormScreen from './WarehouseFormScreen.jsx';
import WarehouseListScreen from './WarehouseListScreen.jsx';

const permission = 'manage';

function createMenuEntry(section, name, screen) {
  return {
    section,
    screen,
    permission,
    label: `manage:${name}.title`,
    description: `manage:${name}.description`,
    icon: MENU_ICONS[name],
  };
}

export default {
  screens: [
    {name: 'Manage', component: ManageScreen, permission},
    {name: 'Approvals', component: ApprovalListScreen, permission},
    {name: 'Discards', component: DiscardListScreen, permission},
    {name: 'Bins', component: BinListScreen, permission},
    {name: 'BinForm', component: BinFormScreen, permission},
    {name: 'BinRange', component: BinRangeScreen, permission},
    ...createPartnerScreens({
      collection: 'customers',
      listScreen: 'Customers',
      formScreen: 'CustomerForm',
      permission: 'editCustomers',
    }),
    ...createPartnerScreens({
      collection: 'suppliers',
      listScreen: 'Suppliers',
      formScreen: 'SupplierForm',
      permission,
    }),
    {name: 'Users', component: UserListScreen, permission},
    {name: 'UserForm', component: UserFormScreen, permission},
    {name: 'Warehouses', component: WarehouseListScreen, permission},
    {name: 'WarehouseForm', component: WarehouseFormScreen, permission},
    {name: 'Company', component: CompanyScreen, permission},
  ],
  tiles: [
    {
      label: 'manage:title',
      icon: 'tune-variant',
      screen: 'Manage',
      permission,
      isCountUrgent: true,
      getCount: ({workCounts: {approvals = 0, discards = 0}}) =>
        approvals + discards,
    },
  ],
  manageEntries: [
    {
      ...createMenuEntry('decisions', 'approvals', 'Approvals'),
      countName: 'approvals',
    },
    {
      ...createMenuEntry('decisions', 'discards', 'Discards'),
      countName: 'discards',
    },
    createMenuEntry('records', 'bins', 'Bins'),
    createMenuEntry('records', 'customers', 'Customers'),
    createMenuEntry('records', 'suppliers', 'Suppliers'),
    createMenuEntry('settings', 'users', 'Users'),
    createMenuEntry('settings', 'warehouses', 'Warehouses'),
    createMenuEntry('settings', 'company', 'Company'),
  ],
};
