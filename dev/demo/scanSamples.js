import {range} from 'es-toolkit';
import {encodeSgtin} from '../testing/encodeSgtin.js';

/** Suppliers' GTINs by SKU, under the prefix 952 that GS1 uses in its examples. */
export const DEMO_GTINS = {
  'SEA-050': '9521234000013',
  'SEL-025': '9521234000020',
};

/** `{value, description}` codes that exercise GS1 and RFID in the demo company. */
export const SCAN_SAMPLES = [
  {
    value: `]C1020${DEMO_GTINS['SEA-050']}1735123110B77<GS>3712`,
    description: 'Supplier label: 12 of thread sealant, with lot and expiry',
  },
  ...range(1, 6).map(serial => ({
    value: encodeSgtin(DEMO_GTINS['SEL-025'], serial),
    description: `RFID tag ${serial} of a shaft seal in B-01-2`,
  })),
  {value: 'E28011700000020F00000001', description: 'Unknown RFID tag'},
];
