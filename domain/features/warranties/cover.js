import dayjs from 'dayjs';

/** Returns the last covered day: that day of the month of `warrantyStart`, or the end of a shorter month. Null without a term. */
function getWarrantyEnd({warrantyStart, warrantyMonths}) {
  return warrantyMonths
    ? dayjs(warrantyStart).add(warrantyMonths, 'month').format('YYYY-MM-DD')
    : null;
}

/** Returns the `warrantyEnd` of a sold `unit`, and whether it `isCovered` on `date`. */
export function getCover(unit, date) {
  const warrantyEnd = getWarrantyEnd(unit);
  return {warrantyEnd, isCovered: warrantyEnd !== null && date <= warrantyEnd};
}
