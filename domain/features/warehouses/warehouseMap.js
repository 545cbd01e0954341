import {
  compact,
  identity,
  isNil,
  isNotNil,
  maxBy,
  minBy,
  round,
  sortBy,
  uniq,
} from 'es-toolkit';
import {getNaturalSortKey} from '../../common/codes.js';
import {indexRecords} from '../../common/indexRecords.js';
import {memoizeByState} from '../../common/memoizeByState.js';
import {isBulkBin, PICKABLE_BIN_KINDS} from '../../ledger/bins.js';
import {parseAisleName, parseBinCode} from './binCodes.js';
import {listMiddleCrossAisles} from './layout.js';

const DEFAULT_AISLE_SPACING = 3;
const DEFAULT_BAY_WIDTH = 1.5;

/** Returns the value of `field` that more than half of `bins` have, if any. */
function findMajorityValue(bins, field) {
  return [...indexRecords(bins, bin => bin[field])].find(
    ([, group]) => group.length > bins.length / 2,
  )?.[0];
}

/**
 * Returns a Map from aisle name to number: the stored aisle of most of its bins, or else the name's own
 * number if that is free, or else the next number after all others.
 */
function numberAisles(codedBins) {
  const groups = sortBy(
    [...indexRecords(codedBins, bin => bin.aisleName)],
    [([name]) => getNaturalSortKey(name)],
  );
  const aislesByName = new Map(
    groups.map(([name, bins]) => [name, findMajorityValue(bins, 'aisle')]),
  );
  const usedAisles = new Set(compact([...aislesByName.values()]));
  const strategies = [parseAisleName, () => Math.max(0, ...usedAisles) + 1];
  for (const proposeAisle of strategies) {
    for (const [name] of groups) {
      const aisle = !aislesByName.get(name) && proposeAisle(name);
      if (aisle && !usedAisles.has(aisle)) {
        aislesByName.set(name, aisle);
        usedAisles.add(aisle);
      }
    }
  }
  return aislesByName;
}

function getRange(records, field) {
  const values = records.map(record => record[field]).filter(isNotNil);
  return [minBy(values, identity), maxBy(values, identity)];
}

/**
 * Locates the pickable ones of all of a warehouse's `bins`. A stored `aisle`, `position` or `storedLayout`
 * is used as it is, and what is absent is inferred from the codes. Returns:
 * - `layout`: complete, with only middle cross aisles in `crossAislePositions`.
 * - `locationsByBinId`: a Map of `{binId, code, usage, aisle, position, isInferred, isBeyondAisleEnd}`.
 *   `aisle` and `position` are both null for a bin without a position.
 * - `aisles`: `[{aisle, name}]`, ascending, for the aisles with a bin or the depot.
 */
export function buildWarehouseMap(bins, storedLayout) {
  const pickableBins = bins
    .filter(bin => !bin.deleted && PICKABLE_BIN_KINDS.includes(bin.kind))
    .map(bin => ({...bin, ...parseBinCode(bin.code)}));
  const aislesByName = numberAisles(pickableBins.filter(bin => bin.aisleName));
  const [firstBay = 1, lastBay = 1] = getRange(pickableBins, 'bay');
  const [, lastPosition = 0] = getRange(pickableBins, 'position');
  const bayCount = lastBay - firstBay + 1;
  const bayWidth = storedLayout
    ? storedLayout.aisleLength / bayCount
    : DEFAULT_BAY_WIDTH;
  const aisleLength =
    storedLayout?.aisleLength ??
    round(Math.max(bayCount * bayWidth, lastPosition + bayWidth / 2), 2);

  const locations = pickableBins.map(bin => {
    const aisle = bin.aisle ?? aislesByName.get(bin.aisleName);
    const position =
      bin.position ??
      (bin.aisleName && round((bin.bay - firstBay + 0.5) * bayWidth, 2));
    const isLocated = isNotNil(aisle) && isNotNil(position);
    return {
      binId: bin.id,
      code: bin.code,
      usage: isBulkBin(bin) ? 'bulk' : 'pick',
      aisle: isLocated ? aisle : null,
      position: isLocated ? Math.min(position, aisleLength) : null,
      isInferred: isLocated && isNil(bin.position),
      isBeyondAisleEnd: isLocated && bin.position > aisleLength,
    };
  });

  const depotAisle =
    storedLayout?.depotAisle ?? getRange(locations, 'aisle')[0] ?? 1;
  const namesByAisle = new Map(
    [...aislesByName].map(([name, aisle]) => [aisle, name]),
  );
  return {
    layout: {
      aisleSpacing: storedLayout?.aisleSpacing ?? DEFAULT_AISLE_SPACING,
      aisleLength,
      depotAisle,
      crossAislePositions: storedLayout
        ? listMiddleCrossAisles(storedLayout)
        : [],
    },
    locationsByBinId: new Map(
      locations.map(location => [location.binId, location]),
    ),
    aisles: uniq(compact([depotAisle, ...locations.map(({aisle}) => aisle)]))
      .sort((left, right) => left - right)
      .map(aisle => ({aisle, name: namesByAisle.get(aisle) ?? String(aisle)})),
  };
}

/** Returns `buildWarehouseMap` for the warehouse of a device's replica. */
export const getWarehouseMap = memoizeByState(state =>
  buildWarehouseMap(state.list('bins'), state.list('warehouses')[0].layout),
);
