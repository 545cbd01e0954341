import {useTranslation} from 'react-i18next';
import StatusBadge from '../../../components/base/StatusBadge.jsx';
import RelatedTable from '../../../components/pages/RelatedTable.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import CoverBadge from './CoverBadge.jsx';

const renderCover = ({claims, isCovered}) =>
  claims[0]?.status === 'open' ? (
    <StatusBadge status="repair" />
  ) : (
    <CoverBadge isCovered={isCovered} />
  );

export default function CustomerUnitsTable({customerId}) {
  const {t} = useTranslation('warranties');
  const {company} = useWarehouse();
  return company.hasSoldSerials ? (
    <RelatedTable
      title={t('unit.owned')}
      url="/sold-units"
      params={{customerId, status: 'withCustomer'}}
      columns={[
        {name: 'serial', type: 'code'},
        {name: 'itemName', width: 220},
        {name: 'orderNumber', width: 110},
        {name: 'warrantyEnd', type: 'date'},
        {
          name: 'isCovered',
          label: t('cover'),
          width: 150,
          minWidth: 150,
          render: renderCover,
        },
      ]}
      getRoute={({itemId, serial}) => [
        'Item',
        {id: itemId, lotOrSerial: serial},
      ]}
      emptyMessage={t('unit.noneOwned')}
    />
  ) : null;
}
