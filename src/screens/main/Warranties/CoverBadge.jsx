import {useTranslation} from 'react-i18next';
import Badge from '../../../components/base/Badge.jsx';

export default function CoverBadge({isCovered}) {
  const {t} = useTranslation('warranties');
  return (
    <Badge
      tone={isCovered ? 'success' : 'neutral'}
      icon={isCovered ? 'shield-check-outline' : 'shield-off-outline'}
      label={t(`covers.${isCovered}`)}
    />
  );
}
