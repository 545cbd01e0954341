import {createElement} from 'react';
import {createDocumentTarget} from '../Documents/scanTargets.js';
import homeEntries from './homeEntries.js';
import QuarantineScreen from './QuarantineScreen.jsx';
import {OrderReturnButton, ReturnsButton} from './ReturnButtons.jsx';
import {CUSTOMER_RETURN, RETURN_KINDS, SUPPLIER_RETURN} from './returnKinds.js';
import ReturnListScreen from './ReturnListScreen.jsx';
import ReturnOrderScreen from './ReturnOrderScreen.jsx';
import ReturnSearchScreen from './ReturnSearchScreen.jsx';
import ReturnsScreen from './ReturnsScreen.jsx';

const permission = 'receive';

/** Returns a module entry whose component receives `kind` (returnKinds.js) as a prop. */
function createEntry(kind, component, name) {
  const BoundComponent = props => createElement(component, {...props, kind});
  return {name, permission, component: BoundComponent};
}

export default {
  ...homeEntries,
  screens: [
    {
      name: 'Returns',
      component: ReturnsScreen,
      parentScreen: 'Receive',
      permission,
    },
    {
      name: 'Quarantine',
      component: QuarantineScreen,
      parentScreen: 'Returns',
      permission,
    },
    ...RETURN_KINDS.flatMap(kind => [
      {
        ...createEntry(kind, ReturnListScreen, kind.listScreen),
        parentScreen: 'Returns',
      },
      {
        ...createEntry(kind, ReturnSearchScreen, kind.searchScreen),
        parentScreen: 'Returns',
      },
      {
        ...createEntry(kind, ReturnOrderScreen, kind.name),
        fallbackScreen: kind.listScreen,
      },
    ]),
  ],
  receiveActions: [{component: ReturnsButton, permission}],
  salesOrderActions: [createEntry(CUSTOMER_RETURN, OrderReturnButton)],
  purchaseOrderActions: [createEntry(SUPPLIER_RETURN, OrderReturnButton)],
  // The record screens are asked first, so only operators arrive here.
  scanTargets: RETURN_KINDS.map(({name, collection, statuses}) =>
    createDocumentTarget({
      collection,
      screen: name,
      permission,
      priority: -1,
      statuses,
    }),
  ),
};
