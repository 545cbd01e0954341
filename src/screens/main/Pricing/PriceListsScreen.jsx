import {useTranslation} from 'react-i18next';
import useSession from '../../../hooks/session/useSession.js';
import {formatQty} from '../../../utils/format.js';
import MasterListScreen from '../Manage/MasterListScreen.jsx';

export default function PriceListsScreen() {
  const {t} = useTranslation('pricing');
  const {isPermitted} = useSession();
  return (
    <MasterListScreen
      collection="priceLists"
      url="/price-lists"
      formScreen="PriceListForm"
      detailScreen={isPermitted('manage') ? 'PriceListForm' : 'PriceList'}
      columns={[
        {name: 'name', type: 'code', width: 320, isSortable: true},
        {
          name: 'updatedAt',
          label: t('priceLists.changed'),
          type: 'timestamp',
          isSortable: true,
        },
        {name: 'priceCount', type: 'number', isSortable: true},
      ]}
      getCardProps={({name, priceCount}) => ({
        title: name,
        subtitle: t('priceLists.priceCount', {
          count: priceCount,
          qty: formatQty(priceCount),
        }),
      })}
    />
  );
}
