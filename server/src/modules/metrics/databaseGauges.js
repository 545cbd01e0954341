import {attemptAsync, keyBy} from 'es-toolkit';
import {Gauge, Registry} from 'prom-client';
import {countMailFailures} from '../auth/mailStatus.js';
import {summarizeDevices} from '../devices/repository.js';
import {countFailingShipmentEmails} from '../documents/shipmentEmails.js';
import {assertHealthy} from '../health/service.js';

/** Returns `{name, oldestSyncAt, unsentCount, exceptionCount}` for each warehouse. */
async function summarizeWarehouses(db) {
  const deviceSummaries = keyBy(
    await summarizeDevices(db),
    summary => summary.warehouseId,
  );
  const warehouses = await db('warehouses').select('id', 'name', {
    exceptionCount: db('stock_exceptions')
      .where({warehouseId: db.ref('warehouses.id'), status: 'open'})
      .count(),
  });
  return warehouses.map(row => ({...row, ...deviceSummaries[row.id]}));
}

async function readGauges(db) {
  const warehouses = await summarizeWarehouses(db);
  const listWarehouseSamples = getValue =>
    warehouses.map(row => [{warehouse: row.name}, getValue(row)]);
  return [
    {
      name: 'aisleworks_sync_lag_seconds',
      help: 'Time since the least recently synced signed-in device completed a sync.',
      labelNames: ['warehouse'],
      samples: listWarehouseSamples(({oldestSyncAt}) =>
        oldestSyncAt ? (Date.now() - oldestSyncAt) / 1000 : 0,
      ),
    },
    {
      name: 'aisleworks_unsent_actions',
      help: 'Actions that signed-in devices held unposted at their last sync.',
      labelNames: ['warehouse'],
      samples: listWarehouseSamples(({unsentCount = 0}) => unsentCount),
    },
    {
      name: 'aisleworks_open_exceptions',
      help: 'Exceptions that need a manager.',
      labelNames: ['warehouse'],
      samples: listWarehouseSamples(({exceptionCount}) => exceptionCount),
    },
    {
      name: 'aisleworks_mail_failures',
      help: 'Users whose last sign-in mail failed, and shipment e-mails whose last attempt failed.',
      labelNames: ['kind'],
      samples: [
        [{kind: 'sign_in'}, await countMailFailures(db)],
        [{kind: 'shipment'}, await countFailingShipmentEmails(db)],
      ],
    },
  ];
}

/** Returns the exposition text of the gauges that the database holds, which are the same in every process. */
export async function renderDatabaseGauges(app) {
  const [healthError] = await attemptAsync(() => assertHealthy(app));
  const gauges = [
    {
      name: 'aisleworks_database_up',
      help: '1 while the database is complete and accepts writes, otherwise 0.',
      samples: [[{}, healthError ? 0 : 1]],
    },
    ...(healthError ? [] : await readGauges(app.db)),
  ];
  const registry = new Registry();
  for (const {samples, ...definition} of gauges) {
    const gauge = new Gauge({...definition, registers: [registry]});
    samples.forEach(([labels, value]) => gauge.set(labels, value));
  }
  return registry.metrics();
}
