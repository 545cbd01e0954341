import {hasFleet} from '@aisleworks/domain/features/company/featureUsage.js';
import {createOrderSearchKind} from '../../../utils/orderSearchKind.js';
import BillingScreen from './BillingScreen.jsx';
import SubscriptionFormScreen from './SubscriptionFormScreen.jsx';
import SubscriptionListScreen from './SubscriptionListScreen.jsx';
import SubscriptionsButton from './SubscriptionsButton.jsx';
import SubscriptionScreen from './SubscriptionScreen.jsx';

const permission = 'viewSales';
const icon = 'autorenew';

const isVisible = state => state.hasRecords('subscriptions') || hasFleet(state);

export default {
  screens: [
    {name: 'Subscriptions', component: SubscriptionListScreen, permission},
    {
      name: 'Subscription',
      component: SubscriptionScreen,
      fallbackScreen: 'Subscriptions',
      permission,
    },
    {
      name: 'SubscriptionForm',
      component: SubscriptionFormScreen,
      parentScreen: 'Subscriptions',
      permission: 'sell',
    },
    {name: 'Billing', component: BillingScreen, permission: 'account'},
  ],
  menuEntries: [
    {
      position: 66,
      label: 'billing:subscriptions.title',
      icon,
      screen: 'Subscriptions',
      permission,
    },
    {
      position: 67,
      label: 'billing:title',
      icon: 'cash-sync',
      screen: 'Billing',
      permission: 'account',
    },
  ].map(entry => ({...entry, section: 'sell', isVisible})),
  itemActions: [{permission, component: SubscriptionsButton}],
  searchKinds: [
    createOrderSearchKind({
      kind: 'subscriptions',
      position: 74,
      icon,
      permission,
      screen: 'Subscription',
      screenPermission: permission,
      detailField: 'customerName',
    }),
  ],
};
