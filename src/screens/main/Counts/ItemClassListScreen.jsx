import {COUNT_CLASSES} from '@aisleworks/domain/features/counts/itemClasses.js';
import {useTranslation} from 'react-i18next';
import RecordListScreen from '../../../components/lists/RecordListScreen.jsx';
import {getItemRoute} from '../../../components/pages/itemRoutes.js';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';

export default function ItemClassListScreen() {
  const {t} = useTranslation('counts');
  const {isPermitted} = useSession();
  return (
    <RecordListScreen
      title={t('classes.listTitle')}
      subtitle={useWarehouse().warehouse.name}
      url="/item-classes"
      defaultSort={isPermitted('viewCosts') ? '-movedValue' : 'sku'}
      presets={[
        {value: 'all', label: t('common:all')},
        ...COUNT_CLASSES.map(countClass => ({
          value: countClass,
          label: t('classes.name', {countClass}),
          params: {countClass},
        })),
      ]}
      columns={[
        {name: 'sku', type: 'code', isSortable: true},
        {name: 'itemName', width: 280, isSortable: true},
        {name: 'countClass', width: 80},
        {
          name: 'movedValue',
          type: 'money',
          isSortable: true,
          permission: 'viewCosts',
        },
      ]}
      describeCount={({count}) => t('common:stock.items', {count})}
      getKey={row => row.itemId}
      getRoute={getItemRoute}
      empty={{
        icon: 'sort-alphabetical-variant',
        title: t('classes.empty'),
        message: t('classes.hint'),
      }}
    />
  );
}
