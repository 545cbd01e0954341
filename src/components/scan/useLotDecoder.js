import {getTrackingFields} from '@aisleworks/domain/scanning/resolveScan.js';
import useCodeResolver from '../../hooks/scan/useCodeResolver.js';

/** Interprets the text that a sled has typed into the lot or serial field of `item`. */
export default function useLotDecoder(item) {
  const resolveCode = useCodeResolver();
  const resolveText = value => resolveCode({source: 'manual', value});
  return {
    /** Returns `values` with a GS1 or Aisleworks label in `lotOrSerial` replaced by its fields. */
    decodeLabel(values) {
      const resolution = values.lotOrSerial && resolveText(values.lotOrSerial);
      const fields =
        resolution?.item?.id === item.id ? resolution : resolution?.fields;
      return fields ? {...values, ...getTrackingFields(item, fields)} : values;
    },

    isBinOrItemCode(value) {
      const {kind, isLotMatch} = resolveText(value);
      return kind === 'bin' || (kind === 'item' && !isLotMatch);
    },
  };
}
