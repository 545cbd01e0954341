import {createOrderSearchKind} from '../../../utils/orderSearchKind.js';

export default [
  createOrderSearchKind({
    kind: 'workOrders',
    position: 60,
    icon: 'cog-outline',
    permission: 'produce',
    screen: 'WorkOrder',
    screenPermission: 'produce',
    detailField: 'itemName',
  }),
];
