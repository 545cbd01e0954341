import {SYSTEM_BIN_CODES} from '@aisleworks/domain/ledger/bins.js';
import i18n from '../locales/i18n.js';

/** Returns "from A-1" for a line that takes stock out, and "into A-1" for one that brings it in. */
export function describeLineBin(state, {fromBinId, toBinId}) {
  const bin = state.get('bins', fromBinId ?? toBinId);
  return i18n.t(fromBinId ? 'production:from' : 'receive:into', {
    code: bin?.code ?? SYSTEM_BIN_CODES.receiving,
  });
}
