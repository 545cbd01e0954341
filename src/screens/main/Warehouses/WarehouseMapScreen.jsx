import {getNaturalSortKey} from '@aisleworks/domain/common/codes.js';
import {hasPosition} from '@aisleworks/domain/features/warehouses/layout.js';
import {getWarehouseMap} from '@aisleworks/domain/features/warehouses/warehouseMap.js';
import {sortBy} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import Badge from '../../../components/base/Badge.jsx';
import Card from '../../../components/base/Card.jsx';
import EmptyState from '../../../components/base/EmptyState.jsx';
import Notice from '../../../components/base/Notice.jsx';
import Columns from '../../../components/layout/Columns.jsx';
import FigureStrip from '../../../components/layout/FigureStrip.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import RecordTable from '../../../components/lists/RecordTable.jsx';
import WarehouseMap from '../../../components/map/WarehouseMap.jsx';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {formatQty} from '../../../utils/format.js';
import {MENU_ICONS} from '../Manage/menuEntries.js';

const getBinRoute = ({binId}) => ['BinForm', {id: binId}];
const getBinKey = ({binId}) => binId;

function PositionBadge({location: {isBeyondAisleEnd, isInferred}}) {
  const {t} = useTranslation('manage', {keyPrefix: 'map'});
  if (isBeyondAisleEnd) {
    return <Badge tone="warning" icon="alert-outline" label={t('beyondEnd')} />;
  }
  return isInferred ? (
    <Badge icon="barcode" label={t('fromCode')} />
  ) : (
    <Badge tone="info" icon="pencil-outline" label={t('entered')} />
  );
}

export default function WarehouseMapScreen({navigation}) {
  const {t} = useTranslation('manage');
  const {state, warehouse} = useWarehouse();
  const {isOnline} = useSession();
  const [chosenAisle, setChosenAisle] = useState(null);
  const map = getWarehouseMap(state);
  const locations = [...map.locationsByBinId.values()].filter(
    location =>
      hasPosition(location) ||
      state.get('bins', location.binId).kind === 'storage',
  );
  const listAisleBins = aisle =>
    sortBy(
      locations.filter(location => location.aisle === aisle),
      ['position', ({code}) => getNaturalSortKey(code)],
    );
  const selected =
    map.aisles.find(({aisle}) => aisle === chosenAisle) ?? map.aisles[0];
  const unlocatedBins = listAisleBins(null);
  const overhangingBins = locations.filter(
    location => location.isBeyondAisleEnd,
  );
  const binColumns = [
    {name: 'code', type: 'code', width: 90},
    {
      name: 'usage',
      width: 105,
      render: ({usage}) => t(`common:binUsages.${usage}`),
    },
  ];
  const screenProps = {title: t('map.title'), subtitle: warehouse.name};

  if (locations.length === 0) {
    return (
      <Screen {...screenProps}>
        <EmptyState
          icon={MENU_ICONS.map}
          title={t('bins.empty')}
          message={t('bins.codeHint')}
          action={{
            label: t('binRange.title'),
            onPress: () => navigation.navigate('BinRange'),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      {...screenProps}
      isFullWidth
      footer={
        <>
          <AppButton
            variant="outline"
            label={t('map.import')}
            disabled={!isOnline}
            onPress={() => navigation.navigate('ImportFile', {entity: 'bins'})}
          />
          <AppButton
            label={t('map.editLayout')}
            disabled={!isOnline}
            onPress={() => navigation.navigate('WarehouseLayout')}
          />
        </>
      }>
      <FigureStrip
        values={[
          [t('map.aisles'), map.aisles.length],
          [
            t('map.aisleLength'),
            t('map.metres', {value: formatQty(map.layout.aisleLength)}),
          ],
          [t('map.locatedBins'), locations.length - unlocatedBins.length],
        ]}
      />
      {overhangingBins.length > 0 && (
        <Notice
          tone="warning"
          message={t('map.beyondEndNotice', {
            count: overhangingBins.length,
            code: overhangingBins[0].code,
          })}
        />
      )}
      <Columns hasWideContent>
        <Card title={t('map.plan')} subtitle={t('map.hint')}>
          <WarehouseMap
            map={map}
            selectedAisle={selected.aisle}
            onAislePress={setChosenAisle}
          />
        </Card>
        <RecordTable
          key={selected.aisle}
          title={t(
            selected.name === String(selected.aisle)
              ? 'map.aisleName'
              : 'map.numberedAisleName',
            selected,
          )}
          columns={[
            ...binColumns,
            {name: 'position', type: 'number', width: 95},
            {
              name: 'isInferred',
              label: t('map.source'),
              width: 125,
              render: location => <PositionBadge location={location} />,
            },
          ]}
          records={listAisleBins(selected.aisle)}
          initialRowCount={12}
          getKey={getBinKey}
          getRoute={getBinRoute}
          emptyMessage={t('map.emptyAisle')}
        />
      </Columns>
      {unlocatedBins.length > 0 && (
        <RecordTable
          title={t('map.unlocatedBins')}
          columns={binColumns}
          records={unlocatedBins}
          getKey={getBinKey}
          getRoute={getBinRoute}
        />
      )}
    </Screen>
  );
}
