import tds from 'epc-tds';

/** Returns the SGTIN-96 of `gtin` and the numeric `serial` in hexadecimal, as a reader reports it. */
export function encodeSgtin(gtin, serial) {
  return new tds.Sgtin96()
    .setFilter(1)
    .setPartition(5)
    .setGtin(gtin.padStart(14, '0'))
    .setSerial(serial)
    .toHexString();
}
