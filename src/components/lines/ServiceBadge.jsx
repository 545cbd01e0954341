import {useTranslation} from 'react-i18next';
import Badge from '../base/Badge.jsx';

export default function ServiceBadge() {
  const {t} = useTranslation();
  return (
    <Badge tone="neutral" icon="wrench-outline" label={t('fields.isService')} />
  );
}
