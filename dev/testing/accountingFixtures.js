const ACCOUNT_CODES = {
  inventory: '1400',
  workInProgress: '1410',
  goodsReceived: '2150',
  landedCosts: '2160',
  openingBalance: '3900',
  costOfGoodsSold: '5000',
  stockAdjustments: '5100',
  priceVariance: '5200',
};

/** The body of `POST /accounting-exports` for each family. */
export const XERO_EXPORTS = {
  invoices: {
    format: 'xero-invoices',
    accountCode: '4000',
    taxType: 'Tax Exempt',
  },
  bills: {
    format: 'xero-bills',
    accountCode: ACCOUNT_CODES.goodsReceived,
    taxType: 'Tax Exempt',
  },
  journal: {format: 'xero-journal', taxType: 'Tax Exempt'},
};

/** Gives every account a code, and returns the codes by account. */
export async function saveAccountCodes(manager) {
  for (const [account, accountCode] of Object.entries(ACCOUNT_CODES)) {
    await manager.put(`/accounts/${account}`, {accountCode});
  }
  return ACCOUNT_CODES;
}
