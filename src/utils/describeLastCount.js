import {getLastCountTime} from '@aisleworks/domain/features/counts/dueBins.js';
import i18n from '../locales/i18n.js';
import {formatTimestamp} from './format.js';

export function describeLastCount(state, binId) {
  const countedAt = getLastCountTime(state, binId);
  return countedAt
    ? i18n.t('counts:lastCounted', {time: formatTimestamp(countedAt)})
    : i18n.t('counts:neverCounted');
}
