import {getLotId} from '@aisleworks/domain/common/codes.js';
import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/base/AppText.jsx';
import Badge from '../../../components/base/Badge.jsx';
import Notice from '../../../components/base/Notice.jsx';
import StatusBadge from '../../../components/base/StatusBadge.jsx';
import ItemThumbnail from '../../../components/images/ItemThumbnail.jsx';
import Columns from '../../../components/layout/Columns.jsx';
import ModuleSlot from '../../../components/layout/ModuleSlot.jsx';
import RecordPage from '../../../components/pages/RecordPage.jsx';
import useResource from '../../../hooks/records/useResource.js';
import {usePriceFormatter} from '../../../hooks/session/useMoneyFormatter.js';
import usePollingInterval from '../../../hooks/session/usePollingInterval.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {describeLot} from '../../../utils/describeStock.js';
import {formatQty, joinDetails} from '../../../utils/format.js';
import {colors, metrics} from '../../../utils/theme.js';
import ItemActions from './ItemActions.jsx';
import ItemDetailsCard from './ItemDetailsCard.jsx';
import ItemHistoryTable from './ItemHistoryTable.jsx';
import ItemStockTable from './ItemStockTable.jsx';
import ItemWarehouseTable from './ItemWarehouseTable.jsx';
import ProjectionChart from './ProjectionChart.jsx';
import SupplyDemandTable from './SupplyDemandTable.jsx';
import useItemFigures from './useItemFigures.js';

/** The item page of a wide window. The figures and bins come from the replica, and the rest from the server. */
export default function WideItemPage({
  item,
  params: {lotOrSerial},
  balances,
  getBalanceRoute,
  scanProps,
}) {
  const {t} = useTranslation('items');
  const {state} = useWarehouse();
  const formatPrice = usePriceFormatter();
  const url = `/items/${item.id}`;
  const {data: details} = useResource(url);
  const {data: summary} = useResource(`${url}/stock-summary`, {
    params: {lotOrSerial},
  });
  const projectionQuery = useResource(!lotOrSerial && `${url}/projection`, {
    pollingInterval: usePollingInterval(true),
  });
  const lot = state.get('lots', getLotId({itemId: item.id, lotOrSerial}));
  const status = item.deleted ? 'deleted' : item.tracking;
  const figures = [
    ...useItemFigures({item, lotOrSerial, balances}),
    details?.averageCost > 0 && [
      t('averageCost'),
      formatPrice(details.averageCost),
    ],
    details?.unitPrice > 0 && [
      t('common:fields.unitPrice'),
      formatPrice(details.unitPrice),
    ],
    summary && !lotOrSerial && [t('sold'), summary.soldQty],
  ];
  const stockTable = (
    <ItemStockTable
      balances={balances}
      lotOrSerial={lotOrSerial}
      summary={summary}
      getRoute={getBalanceRoute}
    />
  );
  return (
    <RecordPage
      worksOffline
      title={joinDetails(item.sku, item.name)}
      scanProps={scanProps}
      summary={
        <View style={styles.summary}>
          <ItemThumbnail item={item} side={metrics.denseControlHeight} />
          {status !== 'none' && (
            <View>
              <StatusBadge status={status} />
            </View>
          )}
          {details?.category ? (
            <View>
              <Badge icon="shape-outline" label={details.category} />
            </View>
          ) : null}
          <AppText
            color={colors.muted}
            numberOfLines={1}
            style={styles.caption}>
            {describeLot(item, lot ?? {lotOrSerial}) ||
              joinDetails(
                details?.supplierName &&
                  t('boughtFrom', {name: details.supplierName}),
                item.weightKg &&
                  t('fulfilment:pack.kilograms', {
                    weight: formatQty(item.weightKg),
                  }),
              )}
          </AppText>
        </View>
      }
      actions={<ItemActions item={item} lotOrSerial={lotOrSerial} />}
      notices={
        lot?.holdReason && (
          <Notice
            tone="warning"
            title={t('restrictions.LOT_HELD')}
            message={lot.holdReason}
          />
        )
      }
      figures={compact(figures)}
      sections={
        <>
          {lotOrSerial ? (
            <>
              <ModuleSlot
                name="lotSections"
                item={item}
                lotOrSerial={lotOrSerial}
              />
              {stockTable}
            </>
          ) : (
            <>
              <Columns
                hasWideContent={item.tracking !== 'none'}
                weights={item.tracking === 'none' ? [1, 1] : [2, 3]}>
                <ProjectionChart item={item} query={projectionQuery} />
                {stockTable}
              </Columns>
              <ItemWarehouseTable item={item} />
              <SupplyDemandTable query={projectionQuery} />
            </>
          )}
          <ItemDetailsCard item={item} />
          <ItemHistoryTable item={item} lotOrSerial={lotOrSerial} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
  caption: {flex: 1, minWidth: 120},
});
