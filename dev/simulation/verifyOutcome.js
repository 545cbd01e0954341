import assert from 'node:assert/strict';
import {getBalanceId} from '@aisleworks/domain/common/codes.js';
import {AWAITING_APPROVAL} from '@aisleworks/domain/ledger/records.js';
import {TRANSACTION_TYPES} from '@aisleworks/domain/transactions.js';
import {
  countBy,
  difference,
  flatMapAsync,
  forEachAsync,
  keyBy,
  union,
} from 'es-toolkit';
import {verifyLedger} from '../../server/src/modules/ledger/queries/verifyLedger.js';
import {getTransactionKind} from '../testing/getTransactionKind.js';
import TestDevice from '../testing/TestDevice.js';
import {loadRecords} from './loadRecords.js';
import {verifyBalances, verifyVariances} from './verifyStock.js';

const UNSIMULATED_TYPES = ['claimIssue', 'claimReplacement'];

/** Asserts that each transaction of a device was stored there, by the user that it is posted under. */
function verifyAuthors({actions, backend}, records, postedRows) {
  for (const {id, userId, refType} of postedRows) {
    if (userId !== backend.manager.user.id && refType !== 'stockTxn') {
      assert.equal(
        actions.get(records.getActionId(id))?.user.id,
        userId,
        `Transaction ${id} is posted under user ${userId}, who did not confirm it`,
      );
    }
  }
}

/** Returns `{outcome, cause}` for `action`, with a `violation` when it is lost or stalled on its device. */
function getOutcome(
  {transactionsById, entriesById},
  discard,
  {id, type, repostId},
) {
  const status = transactionsById.get(id)?.status;
  const entry = entriesById.get(id);
  if (status === 'posted') {
    assert.equal(entry, undefined);
    assert.ok(
      !discard || /already posted/.test(discard.error),
      `Transaction ${id} was posted after its discard`,
    );
    return {outcome: 'posted'};
  }
  if (status === 'superseded') {
    assert.equal(entry, undefined);
    return {outcome: status};
  }
  if (status === AWAITING_APPROVAL) {
    assert.deepEqual(
      [discard, entry?.syncState],
      [undefined, 'awaitingApproval'],
    );
    return {outcome: 'awaitingApproval'};
  }
  if (!discard && !entry?.rejection && !entry?.needsEarlierEntry) {
    const outcome = entry ? 'stalled' : 'lost';
    return {
      outcome,
      violation: `Transaction ${id} (${type}) is ${outcome}; queue entry: ${JSON.stringify(entry)}`,
    };
  }

  const reason =
    (discard ?? entry.rejection)?.error ?? 'Waits for a rejected action.';
  const discardOutcome =
    (repostId && 'discardedAndPosted') ||
    (discard?.isReplaced ? 'reopened' : 'discarded');
  return {
    outcome: discard ? discardOutcome : 'rejected',
    cause: `${type}: ${reason
      .split('. ')[0]
      .replace(/ \(lot.*?\)/, '')
      .replace(/[\w.-]*\d[\w-]*/g, '#')}`,
  };
}

function countOutcomes({actions, violations}, records) {
  const discardsById = keyBy(
    records.exceptions.filter(({kind}) => kind === 'discard'),
    ({txnId}) => txnId,
  );
  const outcomes = [...actions.values()].map(action =>
    getOutcome(records, discardsById[action.id]?.details, action),
  );
  violations.push(...outcomes.flatMap(({violation}) => violation ?? []));
  const failures = outcomes.filter(({cause}) => cause);
  return {
    outcomeCounts: countBy(outcomes, ({outcome}) => outcome),
    // Every action that a device discarded or still shows as rejected, also when its work was posted later.
    discardRatio: failures.length / outcomes.length,
    causeCounts: countBy(failures, ({cause}) => cause),
  };
}

/** Returns true for a record that a device may keep after new downloads have stopped including it. */
function canAgeOut(collection, {status, holdReason}) {
  return collection === 'lots'
    ? !holdReason
    : ['shipped', 'received', 'closed', 'completed'].includes(status) ||
        (collection === 'transferOrders' && status === 'cancelled');
}

/** Compares what `device` shows with a newly downloaded replica and with the balance table. */
async function verifyReplica({backend: {db}}, device) {
  const {auth} = device.reduxState;
  const newDevice = await (
    await new TestDevice(device.serverUrl).restartApp()
  ).signIn(auth);
  const listCollections = ({services}) => [
    ...services.replica.getSnapshot().store.collections.keys(),
  ];
  for (const collection of union(
    listCollections(device),
    listCollections(newDevice),
  )) {
    for (const {id} of [
      ...device.state
        .list(collection)
        .filter(record => !canAgeOut(collection, record)),
      ...newDevice.state.list(collection),
    ]) {
      assert.deepEqual(
        {[collection]: device.state.get(collection, id)},
        {[collection]: newDevice.state.get(collection, id)},
      );
    }
  }
  const mapQuantities = balances =>
    new Map(balances.map(balance => [getBalanceId(balance), balance.qty]));
  assert.deepEqual(
    mapQuantities(device.state.list('balances')),
    mapQuantities(
      await db('stock_balances').where({warehouseId: auth.user.warehouseId}),
    ),
  );
}

/** Checks the end conditions of a simulation whose queues are drained, and returns its `violations` and counts. */
export async function verifyOutcome(simulation, devices) {
  const {
    backend: {db},
    features,
  } = simulation;
  const selectRows = async sql => (sql ? (await db.raw(sql))[0] : []);
  const records = await loadRecords(simulation, devices);
  const {entryCount, differences} = await verifyLedger(db);
  await simulation.runCheck(() => assert.deepEqual(differences, []));
  const balanceCounts = verifyBalances(
    simulation,
    records,
    await flatMapAsync(features, feature => selectRows(feature.stockSql)),
  );
  const countLineCounts = verifyVariances(simulation, records);

  for (const feature of features) {
    for (const [invariant, sql] of Object.entries(
      feature.invariantQueries ?? {},
    )) {
      await simulation.runCheck(async () =>
        assert.deepEqual(
          {[invariant]: await selectRows(sql)},
          {[invariant]: []},
        ),
      );
    }
    await simulation.runCheck(() =>
      feature.verifyOutcome?.(simulation, records),
    );
  }
  const postedRows = [...records.transactionsById.values()].filter(
    row => row.status === 'posted',
  );
  assert.deepEqual(
    difference(
      difference(TRANSACTION_TYPES, UNSIMULATED_TYPES),
      postedRows.map(row => row.type),
    ),
    [],
  );
  await simulation.runCheck(() =>
    verifyAuthors(simulation, records, postedRows),
  );
  await forEachAsync(devices, device =>
    simulation.runCheck(() => verifyReplica(simulation, device)),
  );
  return {
    violations: simulation.violations,
    ...countOutcomes(simulation, records),
    balanceCounts,
    countLineCounts,
    ledgerEntryCount: entryCount,
    postedCounts: countBy(postedRows, row =>
      row.type === 'count' && row.refType
        ? 'countCorrection'
        : getTransactionKind(row),
    ),
    exceptionCounts: countBy(records.exceptions, ({kind}) => kind),
  };
}
