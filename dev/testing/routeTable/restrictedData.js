export const COST = 731.19;
export const PRICE = 862.43;

/**
 * Patterns that find restricted data of the sample records in any response, and the roles besides
 * `manager` that may see it. Sample quantities are 1 or 10, so that sums keep their digits.
 */
export const RESTRICTED_DATA = {
  costs: {
    pattern:
      /731\.19|7,?311\.9|"\w*(cost|priceVariance|stockValue|valueChange)\w*":/i,
    roles: ['buyer', 'accountant'],
  },
  prices: {
    pattern: /862\.43|8,?624\.3|"\w*(price(?!Variance)|discount)\w*":/i,
    roles: ['sales', 'accountant'],
  },
  customerNames: {
    pattern: /Confidential Ltd/,
    roles: ['operator', 'sales', 'rental', 'supervisor', 'accountant'],
  },
  customerContacts: {
    pattern: /buyer@customer\.test/,
    roles: ['sales', 'rental', 'accountant'],
  },
  supplierContacts: {
    pattern: /seller@supplier\.test/,
    roles: ['buyer', 'accountant'],
  },
};
