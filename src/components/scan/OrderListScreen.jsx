import {listTrackingNumbers} from '@aisleworks/domain/features/fulfilment/trackingNumber.js';
import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import useDocumentScanHandler from '../../hooks/scan/useDocumentScanHandler.js';
import useNavigationScheduler from '../../hooks/scan/useNavigationScheduler.js';
import {rejectResolution} from '../../hooks/scan/useScanHandler.js';
import useScanRoute from '../../hooks/scan/useScanRoute.js';
import useWarehouse from '../../hooks/session/useWarehouse.js';
import {filterBySearch} from '../../utils/search.js';
import ButtonRow from '../base/ButtonRow.jsx';
import SearchField from '../base/SearchField.jsx';
import CardList from '../layout/CardList.jsx';
import Screen from '../layout/Screen.jsx';
import OrphanedDraftCard from './OrphanedDraftCard.jsx';
import ScanPanel from './ScanPanel.jsx';
import useOrphanedDrafts from './useOrphanedDrafts.js';

function listShipmentCodes({pickedStock = [], ...order}) {
  return [
    ...listTrackingNumbers(order),
    ...pickedStock.map(stock => stock.lotOrSerial),
  ];
}

/**
 * The work list of a floor task, read from the replica. Scanning an order of `collection`, or one of
 * its cartons, calls `onOpen(order)`; scanning an item, a tracking number or a shipped serial narrows
 * the list to the orders that have it. A search also covers `searchableOrders`. `header` and the buttons in
 * `actions` scroll with the list. A scanned pick batch opens its task.
 */
export default function OrderListScreen({
  title,
  prompt,
  collection,
  orders,
  searchableOrders = orders,
  renderOrder,
  onOpen,
  empty,
  header,
  actions,
  footer,
}) {
  const {t} = useTranslation();
  const {state} = useWarehouse();
  const [orphanedDraft] = useOrphanedDrafts(collection);
  const [search, setSearch] = useState('');
  const navigation = useNavigation();
  const getScanRoute = useScanRoute();
  const scheduleNavigation = useNavigationScheduler();

  const scan = useDocumentScanHandler(resolution => {
    if (
      resolution.collection === collection ||
      (resolution.kind === 'carton' && collection === 'salesOrders')
    ) {
      scheduleNavigation(resolution, () =>
        onOpen(resolution.record ?? resolution.order),
      );
    } else if (resolution.collection === 'pickBatches') {
      scheduleNavigation(resolution, () =>
        navigation.navigate(...getScanRoute(resolution, state)),
      );
    } else if (resolution.kind === 'item') {
      setSearch(resolution.item.sku);
    } else if (
      searchableOrders.some(order =>
        listShipmentCodes(order).includes(resolution.value),
      )
    ) {
      setSearch(resolution.value);
    } else {
      return rejectResolution(resolution);
    }
  });

  const visibleOrders = useMemo(() => {
    const getTexts = order => [
      order.number,
      order.supplierName ?? order.customerName,
      order.customerReference,
      order.warehouseName,
      order.toWarehouseName,
      order.toteCode,
      ...listShipmentCodes(order),
      ...(order.lines ?? [order]).flatMap(({itemId}) => [
        state.get('items', itemId)?.sku,
        state.get('items', itemId)?.name,
      ]),
    ];
    return search ? filterBySearch(searchableOrders, search, getTexts) : orders;
  }, [orders, searchableOrders, search, state]);

  function openOnlyMatch() {
    if (visibleOrders.length === 1) {
      setSearch('');
      onOpen(visibleOrders[0]);
    }
  }

  return (
    <Screen
      hasList
      isFullWidth
      worksOffline
      title={title}
      footer={footer}
      toolbar={
        <>
          <ScanPanel scan={scan} prompt={prompt} />
          {(searchableOrders.length > 0 || search !== '') && (
            <SearchField
              label={t('searchOrders')}
              value={search}
              onChange={setSearch}
              onSubmitEditing={openOnlyMatch}
            />
          )}
        </>
      }>
      <CardList
        hasColumns
        records={visibleOrders}
        header={
          (orphanedDraft || header || actions) && (
            <>
              {header}
              {orphanedDraft && <OrphanedDraftCard draft={orphanedDraft} />}
              {actions && <ButtonRow>{actions}</ButtonRow>}
            </>
          )
        }
        renderRecord={renderOrder}
        empty={search ? {icon: 'magnify', title: t('noMatches')} : empty}
      />
    </Screen>
  );
}
