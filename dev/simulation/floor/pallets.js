import {listPalletContents} from '@aisleworks/domain/ledger/pallets.js';
import {drawCandidate} from './candidates.js';

// The pallets are in `model.pallets`. Each holds one lot of one of `company.caseItems`.

export const CASES_PER_PALLET = 10;

export const getPalletLocation = ({code}) => `pallet:${code}`;
export const getPalletLabel = ({code}) => `(00)${code}`;

export function getPalletStock({model}, pallet) {
  return model.listStock(getPalletLocation(pallet))[0];
}

export function getShownBalance({state}, {code}) {
  return listPalletContents(state, code)[0];
}

export function getCase({simulation}, {itemId}) {
  return simulation.company.itemsById[itemId].packs[0];
}

/** Draws a loaded pallet that the device shows in the bin in which it stands. */
export function drawPallet(device, isCandidate = Boolean) {
  return drawCandidate(
    device,
    device.warehouse.pallets.filter(
      pallet =>
        getPalletStock(device, pallet) &&
        getShownBalance(device, pallet)?.binId === pallet.bin.id &&
        isCandidate(pallet),
    ),
  );
}

/** Scans the pallet and a rack: `suggestedBinId` when that is one. A pallet enters each rack once, so a stale device cannot reach it. */
export async function carryPallet(session, pallet, suggestedBinId) {
  const {device} = session;
  const bins = device.warehouse.rackBins.filter(
    ({id}) => !pallet.binIds.includes(id),
  );
  const bin =
    bins.find(({id}) => id === suggestedBinId) ?? drawCandidate(device, bins);
  session.scanCodes(getPalletLabel(pallet), bin.barcode);
  const action = await session.confirmDraft(
    {},
    {palletStock: getPalletStock(device, pallet)},
  );
  return action && device.model.movePallet(pallet.code, bin, action.id);
}

/** Returns what is on the pallet after an occasional theft of cases, which becomes a movement of `session`. */
export function inspectPallet(session, pallet) {
  const {device} = session;
  const stock = getPalletStock(device, pallet);
  const lostQty = getCase(device, stock).qty * device.random.drawInteger(1, 6);
  if (lostQty >= stock.qty || device.random.drawBoolean(0.6)) {
    return stock;
  }
  session.movements.push({
    stock: {...stock, qty: lostQty},
    from: getPalletLocation(pallet),
    isLoss: true,
  });
  return {...stock, qty: stock.qty - lostQty};
}
