import {useNavigation} from '@react-navigation/native';
import {uniq} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {LINE_ITEM_COLUMNS} from '../../../components/pages/itemColumns.js';
import {getItemRoute} from '../../../components/pages/itemRoutes.js';
import PageLines from '../../../components/pages/PageLines.jsx';
import useStableCallback from '../../../hooks/session/useStableCallback.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {formatQtyWithUnit} from '../../../utils/format.js';
import ComponentCard, {ComponentBadge} from './ComponentCard.jsx';
import {getLineItem} from './getLineItem.js';

/** The PageLines of a work order, from the `rows` of `useComponentRows`. */
export default function ComponentLines({rows, isClosed}) {
  const {t} = useTranslation('production');
  const navigation = useNavigation();
  const {state} = useWarehouse();
  const openItem = useStableCallback(row =>
    navigation.push(...getItemRoute(row)),
  );
  return (
    <PageLines
      title={t('components')}
      records={rows.map(row => {
        const {sku, name, uom} = getLineItem(state, row);
        return {...row, sku, itemName: name, uom};
      })}
      columns={[
        ...LINE_ITEM_COLUMNS,
        !isClosed && {
          name: 'bins',
          label: t('takeFrom'),
          render: row => uniq(row.steps.map(step => step.bin.code)).join(', '),
        },
        {
          name: 'status',
          width: 130,
          render: row => <ComponentBadge row={row} isClosed={isClosed} />,
        },
        {
          name: 'qtyRequired',
          type: 'number',
          width: 100,
          render: row => formatQtyWithUnit(row.qtyRequired, row.uom),
        },
        {name: 'qtyIssued', type: 'number'},
        {
          name: 'remainingQty',
          label: t('remaining'),
          type: 'number',
          width: 100,
        },
      ]}
      getKey={row => row.itemId}
      getRoute={getItemRoute}
      renderRecord={row => (
        <ComponentCard row={row} isClosed={isClosed} onOpen={openItem} />
      )}
      empty={{icon: 'file-tree-outline', title: t('needsBom')}}
    />
  );
}
