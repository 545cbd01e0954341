import {difference, memoize, once, sortBy, uniq} from 'es-toolkit';
import {addDecimals, getRemainder, sumDecimals} from '../../common/decimal.js';
import {indexRecords} from '../../common/indexRecords.js';
import {summarizeBalances} from '../../ledger/balanceSummaries.js';
import {getBinSortKey, isBulkBin} from '../../ledger/bins.js';
import {distributeQty} from '../../ledger/lines.js';
import {measureDistance} from '../batches/routing/distances.js';
import {isPickFaceBin} from '../replenishment/pickFaces.js';
import {getDepot, hasPosition} from '../warehouses/layout.js';

/** Suggests bins for a sequence of loads (loads.js), and remembers the room that each suggestion uses. */
export default class BinAllocator {
  addedQtyByFace = new Map();
  palletBinIds = new Set();
  plannedBinsByItemId = new Map();

  constructor(state, layout) {
    this.state = state;
    this.layout = layout;
    this.facesByItemId = indexRecords(
      state
        .list('pickFaces')
        .filter(({binId}) => isPickFaceBin(state.get('bins', binId))),
      face => face.itemId,
    );
    this.getItemBins = memoize(itemId => this.listItemBins(itemId));
    this.hasStoredPallet = memoize(binId =>
      state.hasMatch('balances', 'binId', binId, balance => balance.palletCode),
    );
    this.getEmptyBins = once(
      () =>
        new Set(
          state
            .find('bins', 'usage', 'bulk')
            .filter(({id}) => !state.hasMatch('balances', 'binId', id)),
        ),
    );
  }

  /** Returns `[{toBinId, qty}]`. `toBinId` is null when no bin suits. */
  allocateLoad(load, {isPickable}) {
    const faces = this.facesByItemId.get(load.itemId) ?? [];
    const {portions, excessQty} = distributeQty(
      load.qty,
      isPickable ? faces : [],
      face => this.getFaceCapacity(face, load),
    );
    for (const {target: face, qty} of portions) {
      this.addedQtyByFace.set(
        face,
        addDecimals(this.addedQtyByFace.get(face) ?? 0, qty),
      );
    }
    return portions
      .map(({target, qty}) => ({toBinId: target.binId, qty}))
      .concat(
        excessQty > 0
          ? {
              toBinId: this.allocateStorageBin(load, faces)?.id ?? null,
              qty: excessQty,
            }
          : [],
      );
  }

  /** A pallet is not split, so it goes to a pick face only when all of it fits. */
  getFaceCapacity(face, load) {
    const storedQty = sumDecimals(
      summarizeBalances(this.state, 'binId', face.binId).filter(
        ({itemId}) => itemId === face.itemId,
      ),
    );
    const capacity = getRemainder(
      face.maxQty,
      addDecimals(storedQty, this.addedQtyByFace.get(face) ?? 0),
    );
    return load.palletCode && capacity < load.qty ? 0 : capacity;
  }

  /** Returns the storage bins that hold an item, largest balance first. */
  listItemBins(itemId) {
    return uniq(
      sortBy(summarizeBalances(this.state, 'itemId', itemId), [
        ({qty}) => -qty,
      ]).map(({binId}) => this.state.get('bins', binId)),
    ).filter(bin => bin.kind === 'storage');
  }

  hasPallet({id}) {
    return this.palletBinIds.has(id) || this.hasStoredPallet(id);
  }

  /** Bins have no recorded capacity, so one with a pallet counts as full for another pallet. */
  allocateStorageBin({itemId, palletCode}, faces) {
    const faceBins = faces.map(({binId}) => this.state.get('bins', binId));
    const itemBins = this.getItemBins(itemId);
    const origin = [...faceBins, ...itemBins].find(hasPosition);
    const openBins = difference(itemBins, faceBins)
      .concat(this.plannedBinsByItemId.get(itemId) ?? [])
      .filter(bin => !palletCode || !this.hasPallet(bin));
    const bin =
      this.findNearestBin(openBins.filter(isBulkBin), origin) ??
      this.findNearestBin(this.getEmptyBins(), origin) ??
      openBins[0];
    if (bin) {
      this.getEmptyBins().delete(bin);
      this.plannedBinsByItemId.set(itemId, bin);
      if (palletCode) {
        this.palletBinIds.add(bin.id);
      }
    }
    return bin;
  }

  /** Measures from `origin`, by default the depot. Equal and unknown distances are ordered by code. */
  findNearestBin(bins, origin) {
    const {layout} = this;
    const start = layout && (origin ?? getDepot(layout));
    let nearestBin;
    let minDistance = Infinity;
    for (const bin of bins) {
      const distance =
        start && hasPosition(bin)
          ? measureDistance(layout, start, bin)
          : Infinity;
      if (
        !nearestBin ||
        distance < minDistance ||
        (distance === minDistance &&
          getBinSortKey(bin) < getBinSortKey(nearestBin))
      ) {
        nearestBin = bin;
        minDistance = distance;
      }
    }
    return nearestBin;
  }
}
