import {lowerCase, upperFirst} from 'es-toolkit';
import {z} from 'zod';
import {codeField, makeOptional} from '../../common/fields.js';

export const ACCOUNTS = [
  'inventory',
  'workInProgress',
  'goodsReceived',
  'landedCosts',
  'openingBalance',
  'costOfGoodsSold',
  'warrantyCosts',
  'stockAdjustments',
  'priceVariance',
];

/** Returns the name that the screens have for `account`. */
export function getAccountName(account) {
  return account === 'landedCosts'
    ? 'Freight and duty'
    : upperFirst(lowerCase(account));
}

/** The account that balances an entry's cost, by ledger category. */
const OFFSET_ACCOUNTS = {
  opening: 'openingBalance',
  purchase: 'goodsReceived',
  supplierReturn: 'goodsReceived',
  landedCost: 'landedCosts',
  sale: 'costOfGoodsSold',
  customerReturn: 'costOfGoodsSold',
  paidRepair: 'costOfGoodsSold',
  warranty: 'warrantyCosts',
  consumption: 'workInProgress',
  production: 'workInProgress',
  count: 'stockAdjustments',
  adjustment: 'stockAdjustments',
  revaluation: 'stockAdjustments',
  move: 'stockAdjustments',
  rental: 'stockAdjustments',
};

/** Returns the accounts of a ledger category, besides `inventory`. */
export function getCategoryAccounts(category) {
  if (!OFFSET_ACCOUNTS[category]) {
    throw new RangeError(
      `category must be a key of OFFSET_ACCOUNTS, received ${category}`,
    );
  }
  return {
    offsetAccount: OFFSET_ACCOUNTS[category],
    varianceAccount:
      category === 'landedCost' ? 'costOfGoodsSold' : 'priceVariance',
  };
}

export const accountInputSchema = z.object({
  accountCode: makeOptional(codeField),
});
