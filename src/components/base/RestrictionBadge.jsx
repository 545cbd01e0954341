import {useTranslation} from 'react-i18next';
import Badge from './Badge.jsx';

/** Names the result of `getStockRestriction`. Renders nothing when `code` is null. */
export default function RestrictionBadge({code}) {
  const {t} = useTranslation('items');
  return code ? (
    <Badge
      tone={code === 'FLEET_UNIT' ? 'info' : 'danger'}
      icon="lock-outline"
      label={t(`restrictions.${code}`)}
    />
  ) : null;
}
