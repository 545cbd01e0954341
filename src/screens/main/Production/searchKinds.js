import {createOrderSearchKind} from '../../../utils/orderSearchKind.js';

export default [
  createOrderSearchKind({
    kind: 'workOrders',
    position: 60,
    icon: 'cog-outline',
    permission: 'viewProduction',
    screen: 'WorkOrder',
    screenPermission: 'viewProduction',
    detailField: 'itemName',
  }),
];
