import {applyScan} from '@aisleworks/domain/scanning/applyScan.js';
import {createDraft} from '@aisleworks/domain/scanning/draft.js';
import {listDraftQuestions} from '@aisleworks/domain/scanning/questions.js';
import {resolveScan} from '@aisleworks/domain/scanning/resolveScan.js';
import {attempt, compact} from 'es-toolkit';

/** Drives a scan task without a screen. `context` is that of the task, without `draft`. */
export default class ScanSession {
  constructor(task, context) {
    this.task = task;
    this.context = {draft: createDraft(crypto.randomUUID()), ...context};
  }

  /** Stores `change(context)` as the draft, serialized as on a device. */
  changeDraft(change) {
    this.context = {
      ...this.context,
      draft: JSON.parse(JSON.stringify(change(this.context))),
    };
    return this;
  }

  applyResolution(resolution) {
    const {draft, outcome} = applyScan(this.task, this.context, resolution);
    this.outcome = outcome;
    return this.changeDraft(() => draft);
  }

  /** Each of `scans` is a ScanEvent or a value from a sled. A refusal throws. */
  scanCodes(...scans) {
    for (const scan of scans) {
      this.applyResolution(
        resolveScan(
          this.context.state,
          scan.source ? scan : {source: 'sled', value: scan},
        ),
      );
    }
    return this;
  }

  /** Returns the error with which `scan` is refused, or null. */
  tryScan(scan) {
    return attempt(() => this.scanCodes(scan))[0];
  }

  get transaction() {
    return {
      ...this.task.buildTransaction(this.context),
      id: this.context.draft.id,
    };
  }

  get questionCodes() {
    return listDraftQuestions(this.task, this.context).map(
      question => question.code,
    );
  }

  /** Returns the transaction's lines as text, such as "2 SKU-1 LOT-7 A-1 > B-2". */
  describeLines() {
    const {state} = this.context;
    const getCode = binId => state.get('bins', binId)?.code;
    return this.transaction.lines.map(
      ({qty, countedQty, itemId, lotOrSerial, fromBinId, toBinId}) =>
        compact([
          qty ?? countedQty,
          state.get('items', itemId).sku,
          lotOrSerial,
          getCode(fromBinId),
          toBinId && `> ${getCode(toBinId)}`,
        ]).join(' '),
    );
  }
}
