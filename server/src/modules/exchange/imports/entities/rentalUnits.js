import {
  createImportError,
  MESSAGES,
} from '@aisleworks/domain/features/exchange/messages.js';
import rentalOut from '@aisleworks/domain/features/rentals/rentalOut.js';
import {
  COVERAGE_FIELDS,
  rentalUnitInputSchema,
} from '@aisleworks/domain/features/rentals/units.js';
import {evaluateStockTransaction} from '@aisleworks/domain/transactions.js';
import {partition, pick} from 'es-toolkit';
import {v7 as createUuid} from 'uuid';
import {loadPostingState} from '../../../ledger/posting/loadPostingState.js';
import {postAllOrThrow} from '../../../ledger/posting/postStockTransactions.js';
import {customerRepository} from '../../../partners/repository.js';
import {
  applyUnitAction,
  enrolUnits,
  planEnrolment,
} from '../../../rentals/service.js';
import {generateBatches} from '../batches.js';
import {hasChanges, pickChanges} from '../changes.js';
import {loadPartnerResolver} from '../partnerReferences.js';
import {loadItemResolver} from '../references.js';

const listInputs = entries => entries.map(entry => entry.input);
const listCheckouts = entries => entries.flatMap(entry => entry.checkout ?? []);

/** Returns `{row, input}` for each valid row. */
async function readEntries(rows, context, claimSerial) {
  const {report} = context;
  const resolveItem = await loadItemResolver(context, rows);
  return rows.flatMap(row => {
    const item = resolveItem(row, 'sku');
    const input =
      item &&
      report.parseInput(row, rentalUnitInputSchema, {...row, itemId: item.id});
    return input &&
      claimSerial(row, 'serial', input.serial, input.itemId + input.serial)
      ? {row, input}
      : [];
  });
}

function checkStoredUnit({user, report}, {row, customer}, unit) {
  if (unit.warehouseId !== user.warehouseId) {
    report.addError(row, 'serial', MESSAGES.otherWarehouse(unit.serial));
  }
  const checkout = customer && {
    customerId: customer.id,
    dueDate: row.dueDate ?? undefined,
    rentalType: row.rentalType?.toLowerCase(),
  };
  if (hasChanges(unit, checkout)) {
    report.addError(row, 'customer', MESSAGES.checkoutDiffers(unit.serial));
  }
}

/** A new unit with a customer is already out. */
function buildCheckout(report, {row, input, customer}) {
  return report.parseInput(row, rentalOut.schema, {
    id: createUuid(),
    type: 'rentalOut',
    customerId: customer.id,
    dueDate: row.dueDate,
    rentalType: row.rentalType?.toLowerCase(),
    lines: [{itemId: input.itemId, lotOrSerial: input.serial, qty: 1}],
  });
}

async function checkCheckouts({db, user, report}, entries) {
  const state = await loadPostingState(db, listCheckouts(entries));
  const now = new Date().toISOString();
  for (const {row, unit, checkout} of entries.filter(entry => entry.checkout)) {
    state.put('rentalUnits', {...unit, id: checkout.id});
    const {error} = evaluateStockTransaction(state, checkout, {user, now});
    if (error) {
      report.addError(row, 'serial', error.message);
    }
  }
}

async function writeEntries(trx, user, entries) {
  const [renewals, creations] = partition(entries, entry => entry.renewal);
  const plans = await planEnrolment(trx, user, listInputs(renewals));
  if (plans.some(plan => !plan.existingUnit)) {
    throw createImportError('IMPORT_CONFLICT');
  }
  await applyUnitAction(
    trx,
    user,
    'renew',
    renewals.map(({renewal}, index) => ({
      unit: plans[index].existingUnit,
      values: renewal,
    })),
  );
  await enrolUnits(trx, user, listInputs(creations));
  await postAllOrThrow(trx, user, listCheckouts(creations));
}

export async function planRentalUnits(rows, context) {
  const {db, trx, user, report} = context;
  const claimSerial = report.createDuplicateCheck('serial number');
  const changedEntries = [];
  let updatedCount = 0;
  for await (const batch of generateBatches(rows, context.onProgress)) {
    const entries = await readEntries(batch, context, claimSerial);
    const resolveCustomer = await loadPartnerResolver(
      context,
      customerRepository,
      batch,
    );
    const plans = await planEnrolment(db, user, listInputs(entries));
    entries.forEach((entry, index) => {
      const {unit, error, existingUnit} = plans[index];
      entry.customer = resolveCustomer(entry.row, existingUnit);
      if (existingUnit) {
        checkStoredUnit(context, entry, existingUnit);
        const coverage = pick(entry.input, COVERAGE_FIELDS);
        entry.renewal =
          hasChanges(existingUnit, coverage) &&
          pickChanges(existingUnit, coverage);
      } else if (error) {
        report.addError(
          entry.row,
          error.details.field === 'itemId' ? 'sku' : 'serial',
          error.message,
        );
      } else {
        entry.unit = unit;
        entry.checkout = entry.customer && buildCheckout(report, entry);
      }
    });
    await checkCheckouts(context, entries);
    for (const {unit, input, renewal, checkout} of entries) {
      if (unit || renewal) {
        changedEntries.push({input, renewal, checkout});
        updatedCount += renewal ? 1 : 0;
      }
    }
  }
  return {
    counts: {
      createdCount: changedEntries.length - updatedCount,
      updatedCount,
      unchangedCount: rows.length - changedEntries.length,
    },
    async writeRecords(onProgress) {
      for await (const batch of generateBatches(changedEntries, onProgress)) {
        await writeEntries(trx, user, batch);
      }
    },
  };
}
