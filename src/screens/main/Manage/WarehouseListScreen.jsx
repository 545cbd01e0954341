import {useTranslation} from 'react-i18next';
import Badge from '../../../components/Badge.jsx';
import useSession from '../../../hooks/useSession.js';
import MasterListScreen from './MasterListScreen.jsx';
import {formatTimeZone} from './TimeZoneField.jsx';

export default function WarehouseListScreen() {
  const {t} = useTranslation('manage');
  const {user} = useSession();
  const getCardProps = ({id, name, timeZone}) => ({
    title: name,
    subtitle: formatTimeZone(timeZone),
    trailing: id === user.warehouseId && (
      <Badge
        tone="info"
        icon="map-marker-outline"
        label={t('warehouses.current')}
      />
    ),
  });
  return (
    <MasterListScreen
      collection="warehouses"
      formScreen="WarehouseForm"
      getCardProps={getCardProps}
    />
  );
}
