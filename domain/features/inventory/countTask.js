import {getLocationQty} from '../../ledger/availability.js';
import {getRequiredBinId} from '../../scanning/draft.js';
import countHandler from './count.js';
import {
  getPalletField,
  inferLocationLot,
  selectLocation,
} from './draftLocation.js';

export const countTask = {
  handler: countHandler,
  verifiesLots: true,
  hasIndependentLots: true,

  buildTransaction: ({draft}) => ({
    type: 'count',
    lines: draft.lines.map(({qty, ...line}) => ({...line, countedQty: qty})),
  }),

  /** These are fixed when a line is first counted, so that a movement during the count forces a recount. */
  getLineFields({state, draft, now}, stock) {
    const location = {binId: getRequiredBinId(draft), ...getPalletField(draft)};
    return {
      ...location,
      startedAt: now,
      expectedQty: getLocationQty(state, {...stock, ...location}),
    };
  },

  scanBin: selectLocation,

  /** A count verifies lots, but an RFID tag carries none. */
  inferLot: (context, item, {epc}) => epc && inferLocationLot(context, item),
};
