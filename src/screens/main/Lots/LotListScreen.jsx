import {getLotId} from '@aisleworks/domain/common/codes.js';
import {useTranslation} from 'react-i18next';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import {createUnitColumn} from '../../../components/lists/columns.jsx';
import {
  createCategoryFilter,
  createItemFilter,
  listDateRangeFilters,
} from '../../../components/lists/commonFilters.js';
import RecordListScreen from '../../../components/lists/RecordListScreen.jsx';
import ScanFeedback from '../../../components/scan/ScanFeedback.jsx';
import ScanPanel from '../../../components/scan/ScanPanel.jsx';
import useNavigationScheduler from '../../../hooks/scan/useNavigationScheduler.js';
import useScanHandler, {
  rejectResolution,
} from '../../../hooks/scan/useScanHandler.js';
import useLayout from '../../../hooks/session/useLayout.js';
import {formatQtyWithUnit} from '../../../utils/format.js';
import HoldButton from './HoldButton.jsx';
import {createLotStatusColumn} from './LotBadge.jsx';
import LotCard from './LotCard.jsx';

const FILTERS = ['all', 'expiring', 'held'];

export default function LotListScreen({navigation, route: {params}}) {
  const {t} = useTranslation('lots');
  const {isWide} = useLayout();
  const scheduleNavigation = useNavigationScheduler();
  const filter = FILTERS.includes(params?.filter) ? params.filter : 'all';

  const openTrace = ({itemId, lotOrSerial}) =>
    navigation.push('Trace', {itemId, lotOrSerial});

  // The replica knows only lots in stock, so any other code is searched for on the server.
  const scan = useScanHandler(resolution => {
    const {kind, item, lotOrSerial, value} = resolution;
    if (kind === 'item' && lotOrSerial) {
      scheduleNavigation(resolution, () =>
        openTrace({itemId: item.id, lotOrSerial}),
      );
    } else if (kind === 'item' || kind === 'unknown') {
      navigation.setParams({search: item?.sku ?? value, filter: 'all'});
    } else {
      return rejectResolution(resolution);
    }
  });

  return (
    <RecordListScreen
      title={t(`lists.${filter}.title`)}
      url="/lots"
      scanPanel={
        isWide ? (
          <ScanFeedback scan={scan} />
        ) : (
          <ScanPanel scan={scan} prompt={t('scanPrompt')} />
        )
      }
      searchLabel={t('search')}
      presets={FILTERS.map(value => ({
        value,
        label: t(`lists.${value}.filter`),
        params: {filter: value},
        empty: {icon: 'tag-outline', title: t(`lists.${value}.empty`)},
      }))}
      columns={[
        {name: 'lotOrSerial', type: 'code', width: 140, isSortable: true},
        {name: 'sku', width: 110, isSortable: true, isSecondary: true},
        {name: 'itemName', width: 200, isSortable: true},
        {name: 'expiryDate', type: 'date', isSortable: true},
        createLotStatusColumn(),
        {
          name: 'heldByName',
          label: t('heldBy'),
          width: 130,
          isHidden: filter !== 'held',
          isSecondary: true,
        },
        {
          name: 'heldAt',
          label: t('heldSince'),
          type: 'timestamp',
          isSortable: true,
          isHidden: filter !== 'held',
          isSecondary: true,
        },
        {
          name: 'qtyOnHand',
          label: t('inWarehouse'),
          type: 'number',
          width: 125,
        },
        createUnitColumn(),
      ]}
      filters={[
        createItemFilter(),
        createCategoryFilter(),
        ...listDateRangeFilters('expiry'),
      ]}
      getKey={getLotId}
      getRoute={({itemId, lotOrSerial}) => ['Trace', {itemId, lotOrSerial}]}
      renderRecord={lot => (
        <LotCard
          lot={lot}
          actions={
            filter === 'held' && (
              <HoldButton lot={lot} isHeld={Boolean(lot.holdReason)} />
            )
          }
          onPress={() => openTrace(lot)}>
          <KeyValueRow
            label={t('inWarehouse')}
            value={formatQtyWithUnit(lot.qtyOnHand, lot.uom)}
          />
        </LotCard>
      )}
    />
  );
}
