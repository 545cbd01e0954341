import {customerInputSchema} from '@aisleworks/domain/features/partners/partners.js';
import {createMenuEntry} from '../Manage/menuEntries.js';
import createPartnerScreens from './createPartnerScreens.jsx';
import CustomerListFields from './CustomerListFields.jsx';
import CustomerScreen from './CustomerScreen.jsx';
import searchKinds from './searchKinds.js';
import SupplierScreen from './SupplierScreen.jsx';

export default {
  searchKinds,
  screens: [
    ...createPartnerScreens({
      collection: 'customers',
      listScreen: 'Customers',
      formScreen: 'CustomerForm',
      detailScreen: 'Customer',
      DetailComponent: CustomerScreen,
      permission: 'editCustomers',
      schema: customerInputSchema,
      ExtraFields: CustomerListFields,
    }),
    ...createPartnerScreens({
      collection: 'suppliers',
      listScreen: 'Suppliers',
      formScreen: 'SupplierForm',
      detailScreen: 'Supplier',
      DetailComponent: SupplierScreen,
      permission: 'purchase',
    }),
  ],
  menuEntries: [
    {
      ...createMenuEntry('sell', 'customers', 'Customers'),
      position: 50,
      permission: 'viewCustomers',
    },
    {
      ...createMenuEntry('supply', 'suppliers', 'Suppliers'),
      position: 20,
      isWideOnly: true,
      permission: 'viewPurchasing',
    },
  ],
  manageEntries: [
    createMenuEntry('records', 'customers', 'Customers'),
    createMenuEntry('records', 'suppliers', 'Suppliers'),
  ],
};
