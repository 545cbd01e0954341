// One row per order: `pending`, and then `sent`, `failed` or `unconfirmed`. A row is `unconfirmed` from before its
// message is sent until the result is stored, so that neither a crash nor a timeout sends a second one.
import {getAddressLines} from '@aisleworks/domain/common/address.js';
import {formatLineQty} from '@aisleworks/domain/common/packs.js';
import {getQtyToPick} from '@aisleworks/domain/features/fulfilment/pick.js';
import {listTrackingNumbers} from '@aisleworks/domain/features/fulfilment/trackingNumber.js';
import {attemptAsync, compact} from 'es-toolkit';
import {insertRows} from '../../database/bulk.js';
import {getCompany} from '../company/repository.js';
import {lockInvoicingState} from '../invoices/invoicingState.js';
import {loadShipmentCustomers} from '../invoices/shipmentCustomers.js';
import {salesOrderRepository} from '../sales/orders/repository.js';

const MAX_ATTEMPT_COUNT = 10;
const FIRST_RETRY_DELAY_MS = 60_000;
const EMAILS_PER_RUN = 50;
const FAILURE_REPORT_DURATION_MS = 24 * 3_600_000;

/** Queues the e-mails of the shipped `orders` whose customer, or the company, asks for them. */
export async function queueShipmentEmails(trx, orders) {
  if (orders.length === 0) {
    return;
  }
  const {company} = await lockInvoicingState(trx);
  const customersById = await loadShipmentCustomers(
    trx,
    orders.map(order => order.customerId),
  );
  await insertRows(
    trx,
    'shipment_emails',
    orders.flatMap(order => {
      const {email, emailsShipments} = customersById.get(order.customerId);
      return email && (emailsShipments || company.emailsShipments)
        ? {
            orderId: order.id,
            recipient: email,
            state: 'pending',
            attemptCount: 0,
            nextAttemptAt: new Date(),
          }
        : [];
    }),
  );
}

function formatSection(title, lines) {
  return lines.length > 0 && [`${title}:`, ...lines].join('\n');
}

async function buildShipmentMessage(db, {orderId, recipient}) {
  const company = await getCompany(db);
  const order = await salesOrderRepository.getById(db, orderId);
  const backorder = await db('sales_orders')
    .where({backorderOfId: orderId})
    .whereNot({status: 'cancelled'})
    .first('number');
  const formatLines = getQty =>
    order.lines
      .filter(line => getQty(line) > 0)
      .map(
        line =>
          `${formatLineQty(getQty(line), line)} ${line.itemName} (${line.sku})`,
      );
  const reference = order.customerReference
    ? ` (your reference ${order.customerReference})`
    : '';
  return {
    to: recipient,
    replyTo: company.email ?? undefined,
    subject: `Order ${order.number} from ${company.name} has shipped`,
    text: compact([
      `Your order ${order.number}${reference} has shipped with ${order.carrier}.`,
      formatSection('Tracking', listTrackingNumbers(order)),
      formatSection(
        'Shipped',
        formatLines(line => line.qtyPicked),
      ),
      formatSection(
        backorder ? `To follow as ${backorder.number}` : 'Not included',
        formatLines(getQtyToPick),
      ),
      formatSection('Address', getAddressLines(order.shipTo)),
      company.name,
    ]).join('\n\n'),
  };
}

function getFailureState({reason}, attemptCount) {
  if (reason === 'unconfirmed') {
    return reason;
  }
  return reason === 'recipient' || attemptCount >= MAX_ATTEMPT_COUNT
    ? 'failed'
    : 'pending';
}

/** Counts the e-mails that await another attempt, and those given up, until a day after that attempt would have been. */
export async function countFailingShipmentEmails(db) {
  const {rowCount} = await db('shipment_emails')
    .whereIn('state', ['pending', 'failed'])
    .where('attemptCount', '>', 0)
    .where(
      'nextAttemptAt',
      '>',
      new Date(Date.now() - FAILURE_REPORT_DURATION_MS),
    )
    .count({rowCount: '*'})
    .first();
  return rowCount;
}

/** Sends the e-mails that are due. One that certainly did not arrive is tried again later. */
export async function sendShipmentEmails({db, mailer, log}) {
  const emails = await db('shipment_emails')
    .where({state: 'pending'})
    .where('nextAttemptAt', '<=', new Date())
    .orderBy('nextAttemptAt')
    .limit(EMAILS_PER_RUN);
  for (const email of emails) {
    const {orderId, attemptCount} = email;
    const message = await buildShipmentMessage(db, email);
    const isClaimed = await db('shipment_emails')
      .where({orderId, attemptCount, state: 'pending'})
      .update({
        state: 'unconfirmed',
        attemptCount: attemptCount + 1,
        nextAttemptAt: new Date(
          Date.now() + FIRST_RETRY_DELAY_MS * 2 ** attemptCount,
        ),
      });
    if (!isClaimed) {
      continue;
    }
    const [error] = await attemptAsync(() => mailer.sendMail(message));
    const state = error ? getFailureState(error, attemptCount + 1) : 'sent';
    await db('shipment_emails').where({orderId}).update({state});
    if (error) {
      log.error(
        {code: error.code, reason: error.message},
        'shipment e-mail failed',
      );
    }
    // The following messages would wait for the same mail server.
    if (error && error.reason !== 'recipient') {
      return;
    }
  }
}
