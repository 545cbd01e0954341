import {webhookRecord} from './webhooks.js';

export default {records: [webhookRecord]};
