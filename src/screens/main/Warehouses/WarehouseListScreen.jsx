import {useTranslation} from 'react-i18next';
import Badge from '../../../components/base/Badge.jsx';
import useSession from '../../../hooks/session/useSession.js';
import {joinDetails} from '../../../utils/format.js';
import MasterListScreen from '../Manage/MasterListScreen.jsx';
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
      columns={[
        {
          name: 'name',
          type: 'code',
          width: 240,
          isSortable: true,
          render: ({id, name}) =>
            joinDetails(
              name,
              id === user.warehouseId && t('warehouses.current'),
            ),
        },
        {name: 'address.line1', label: t('common:address.line1')},
        {name: 'address.city', label: t('common:address.city')},
        {name: 'timeZone', formatValue: formatTimeZone, isSortable: true},
      ]}
      getCardProps={getCardProps}
    />
  );
}
