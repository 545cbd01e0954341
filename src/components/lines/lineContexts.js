import {createContext} from 'react';

/** Has `changeLine(id, applyChange)`, for the cells of a LinesField that are not text inputs. */
export const LineChangeContext = createContext(null);

/** The `pricing` of `deriveEditedLine`, and `applyTaxes(document)` for the totals. */
export const LinePricingContext = createContext({
  getUnitPrice: line => line.listPrice,
  applyTaxes: document => document,
});
