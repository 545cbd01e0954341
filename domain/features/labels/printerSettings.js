import {z} from 'zod';
import {createTextField, makeOptional} from '../../common/fields.js';

const DEFAULT_PRINTER_PORT = 9100;
const MAX_PORT = 65_535;

/** All lengths are in inches. `fontSize` is the largest size of body text. */
export const LABEL_SIZES = {
  '2x1': {width: 2, height: 1, margin: 0.1, fontSize: 0.13, barHeight: 0.3},
  '4x2': {width: 4, height: 2, margin: 0.2, fontSize: 0.24, barHeight: 0.55},
  '4x6': {width: 4, height: 6, margin: 0.25, fontSize: 0.36, barHeight: 1.4},
};

export const RESOLUTIONS = [203, 300];

export const DEFAULT_LABEL_FORMAT = {labelSize: '4x2', dpi: 203};

/** Returns `{host, port}` for `host`, `host:port` or `[ipv6]:port`, and null for any other `address`. */
export function parsePrinterAddress(address = '') {
  const [, ipv6, name, portText] =
    /^(?:\[(.+)\]|([^:]+))(?::(\d+))?$/.exec(address) ?? [];
  const host = ipv6 ?? name;
  const port = Number(portText ?? DEFAULT_PRINTER_PORT);
  const hostSchema =
    (ipv6 && z.ipv6()) || (/^[\d.]+$/.test(name) ? z.ipv4() : z.hostname());
  return hostSchema.safeParse(host).success && port > 0 && port <= MAX_PORT
    ? {host, port}
    : null;
}

export const printerSettingsSchema = z.object({
  name: makeOptional(createTextField(24)),
  address: createTextField(260).refine(
    parsePrinterAddress,
    'Enter an address such as 192.168.1.50 or printer.local:9100.',
  ),
  labelSize: z.enum(Object.keys(LABEL_SIZES)),
  dpi: z.literal(RESOLUTIONS),
});
