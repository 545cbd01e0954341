import {createMenuEntry} from '../Manage/menuEntries.js';
import createPartnerScreens from './createPartnerScreens.jsx';

export default {
  screens: [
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
      permission: 'manage',
    }),
  ],
  manageEntries: [
    createMenuEntry('records', 'customers', 'Customers'),
    createMenuEntry('records', 'suppliers', 'Suppliers'),
  ],
};
