import {getDateInZone} from '@aisleworks/domain/common/dates.js';
import {DomainError} from '@aisleworks/domain/common/errors.js';
import {applyScan} from '@aisleworks/domain/scanning/applyScan.js';
import {createDraft} from '@aisleworks/domain/scanning/draft.js';
import {resolveScan} from '@aisleworks/domain/scanning/resolveScan.js';
import {v7 as createUuid} from 'uuid';
import {getCorrectedTime} from '../../../src/redux/syncSlice.js';
import {confirmAction} from './confirmAction.js';
import {listBarcodes} from './goods.js';

/** A worker at the screen of a scan task. The goods that they carry are tracked apart from the draft. */
export default class ScanSession {
  movements = [];

  constructor(device, task, refId, draft = createDraft(createUuid())) {
    Object.assign(this, {device, task, refId, draft});
  }

  get context() {
    const {device, draft, refId} = this;
    const {state, user, warehouse} = device;
    const now = getCorrectedTime(
      device.reduxState,
      device.services.readClock(),
    );
    return {
      state,
      draft,
      user,
      now,
      refId,
      warehouseId: warehouse.id,
      today: getDateInZone(now, warehouse.timeZone),
    };
  }

  /** Scans all `values`, or throws the refusal of one and keeps the draft. */
  scanCodes(...values) {
    const {context} = this;
    this.draft = values.reduce(
      (draft, value) =>
        applyScan(
          this.task,
          {...context, draft},
          resolveScan(context.state, {source: 'sled', value}),
        ).draft,
      this.draft,
    );
  }

  scanStock(stock) {
    this.scanCodes(
      ...listBarcodes(
        this.device.simulation.company.itemsById[stock.itemId],
        stock,
      ),
    );
  }

  /** Returns false when the app refuses the scan. */
  tryScanStock(stock) {
    try {
      this.scanStock(stock);
      return true;
    } catch (error) {
      if (!(error instanceof DomainError)) {
        throw error;
      }
      this.device.simulation.countEvent(`refusal:${error.code}`);
      return false;
    }
  }

  carryStock(stock, from, to) {
    this.scanStock(stock);
    this.movements.push({stock, from, to});
  }

  /** `overrides` are the fields that the screen adds on confirmation. See `confirmAction`. */
  confirmDraft(overrides, details) {
    const {device, task, draft, movements} = this;
    return confirmAction(
      device,
      {...task.buildTransaction(this.context), ...overrides},
      {task, draft, movements, overrides, ...details},
    );
  }
}
