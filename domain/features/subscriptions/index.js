import {subscriptionRecord} from './subscriptions.js';

export default {records: [subscriptionRecord]};
