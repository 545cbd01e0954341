import {runAtTime} from '../../simulation/clock.js';
import {createHistoryActions} from '../history/createHistoryActions.js';
import {planHistory} from '../history/planHistory.js';
import {COMPONENTS_BY_SKU} from './11-boms.js';

const EVENT_INTERVAL_MS = 60_000;

async function addCustomerTerms({clients: {manager}, customers}) {
  const taxCode = await manager.post('/tax-codes', {
    name: 'Iowa sales tax',
    ratePct: 6,
    accountingName: 'Iowa Sales Tax',
  });
  for (const {id, name, version, address} of Object.values(customers)) {
    customers[name] = await manager.patch(`/customers/${id}`, {
      version,
      paymentDays: 30,
      taxCodeId: address.region === 'IA' ? taxCode.id : null,
    });
  }
}

/** Sets the clock back for each event, because the API takes no date for creating an order or spreading freight. */
export default async function loadHistory(demo) {
  if (!demo.hasHistory) {
    return;
  }
  await addCustomerTerms(demo);
  const actions = createHistoryActions(demo);
  for (const [index, {action, dayOffset, subject}] of planHistory(
    COMPONENTS_BY_SKU,
  ).entries()) {
    const time =
      Date.parse(`${demo.getDate(dayOffset)}T16:00:00Z`) +
      index * EVENT_INTERVAL_MS;
    await runAtTime(new Date(time).toISOString(), () =>
      actions[action](subject),
    );
  }
}
