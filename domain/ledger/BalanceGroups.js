import {getLotId} from '../common/codes.js';
import {isSerialItem} from './tracking.js';

/** Serials with equal keys are interchangeable. Other stock has the key ''. */
function getGroupKey(store, balance) {
  if (!isSerialItem(store, balance.itemId)) {
    return '';
  }
  const lotId = getLotId(balance);
  const lot = store.get('lots', lotId);
  return JSON.stringify([
    balance.itemId,
    balance.binId,
    balance.palletCode,
    lot?.expiryDate,
    Boolean(lot?.holdReason),
    store.find('rentalUnits', 'lotId', lotId).length,
  ]);
}

/** The balances of one item or bin in a root RecordStore, as groups `{key, balances}`. */
export default class BalanceGroups {
  groupsByKey = new Map();
  groupsByBalance = new Map();

  constructor(store, balances) {
    this.store = store;
    balances.forEach(balance => this.addBalance(balance));
  }

  addBalance(balance) {
    const key = getGroupKey(this.store, balance);
    const group = this.groupsByKey.get(key) ?? {key, balances: new Set()};
    group.balances.add(balance);
    this.groupsByKey.set(key, group);
    this.groupsByBalance.set(balance, group);
  }

  removeBalance(balance) {
    const {key, balances} = this.groupsByBalance.get(balance);
    this.groupsByBalance.delete(balance);
    balances.delete(balance);
    if (balances.size === 0) {
      this.groupsByKey.delete(key);
    }
  }
}
