import {readdirSync} from 'node:fs';
import {mapAsync, without} from 'es-toolkit';

/**
 * The default export of every other file here. It has any of:
 * - `setUpCompany(simulation)`, then `setUpWarehouse(office)`: create records and the feature's state.
 * - `actions`: by name, `{roles, weight, perform(device)}`. `perform` resolves with a truthy value when it did work.
 *   Every run must reach each action that lacks `isRare`.
 * - `runOfficeWork(office)`: runs repeatedly beside the floor. `finishOfficeWork(office)`: while the queues drain.
 * - `expectedEvents`: the names for `simulation.countEvent` that every run must reach.
 * - `stockSql`: selects `location, itemId, lotOrSerial, qty` as recorded, for the feature's locations in the model.
 * - `invariantQueries`: by name, SQL that selects the rows that violate an invariant.
 * - `verifyOutcome(simulation, records)`: further assertions. `records` is the result of `loadRecords`.
 */
export const SIMULATED_FEATURES = await mapAsync(
  without(readdirSync(new URL('.', import.meta.url)), 'index.js').sort(),
  async name => (await import(`./${name}`)).default,
);

export const ACTIONS = Object.assign(
  {},
  ...SIMULATED_FEATURES.map(feature => feature.actions),
);
