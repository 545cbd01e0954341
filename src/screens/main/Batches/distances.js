import i18n from '../../../locales/i18n.js';
import {formatQty} from '../../../utils/format.js';

export function formatDistance(metres) {
  return i18n.t('batches:metres', {distance: formatQty(Math.round(metres))});
}

/** Returns the figures that compare batches with picking one order at a time. */
export function listDistanceFigures({distance, singleOrderDistance}) {
  return [
    [i18n.t('batches:plannedWalk'), formatDistance(distance)],
    [i18n.t('batches:singleWalk'), formatDistance(singleOrderDistance)],
    [
      i18n.t('batches:saved'),
      formatDistance(
        Math.max(0, Math.round(singleOrderDistance) - Math.round(distance)),
      ),
    ],
  ];
}
