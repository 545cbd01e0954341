// A tote has no record. Its code is stored on the order that was picked into it.

const TOTE_LABEL_PATTERN = /^TOTE-\d+$/i;

export function formatToteLabel(toteNumber) {
  return `TOTE-${String(toteNumber).padStart(3, '0')}`;
}

/** Returns true for a code of `formatToteLabel`, whether or not its tote has been used. */
export function isToteLabel(code) {
  return TOTE_LABEL_PATTERN.test(code);
}

/** Returns true while picked goods of `order` are in its tote. */
export function occupiesTote({toteCode, status, pickedStock}) {
  return (
    Boolean(toteCode) &&
    !['packed', 'shipped'].includes(status) &&
    pickedStock.length > 0
  );
}
