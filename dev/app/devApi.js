export const DEV_API_PREFIX = '/dev-api';

/** The dev page's name for the fake printer, whose port changes between runs. */
export const FAKE_PRINTER_ALIAS = 'printer.test:9100';

export const PRINTER_MODES = ['accept', 'hang', 'refuse'];
