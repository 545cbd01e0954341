import {listTrackingNumbers} from '@aisleworks/domain/features/fulfilment/trackingNumber.js';
import {joinDetails} from '../../../utils/format.js';
import {createOrderSearchKind} from '../../../utils/orderSearchKind.js';

const permission = 'viewSales';

export default [
  createOrderSearchKind({
    kind: 'salesOrders',
    position: 30,
    icon: 'clipboard-text-outline',
    permission: 'viewSalesOrders',
    screen: 'SalesOrder',
    screenPermission: permission,
    detailField: 'customerName',
    listTexts: order => [
      order.number,
      order.customerReference,
      ...listTrackingNumbers(order),
    ],
  }),
  {
    kind: 'quotes',
    position: 40,
    icon: 'file-document-outline',
    permission,
    describeRecord: quote => ({
      title: quote.number,
      detail: quote.customerName,
      status: quote.status,
    }),
    getRoute: ({id}) => ['Quote', {id}],
  },
  {
    kind: 'opportunities',
    position: 70,
    icon: 'bullseye-arrow',
    permission,
    describeRecord: opportunity => ({
      title: opportunity.name,
      detail: joinDetails(opportunity.customerName, opportunity.stage),
    }),
    getRoute: ({id}) => ['Opportunity', {id}],
  },
];
