import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import ButtonRow from '../../../components/base/ButtonRow.jsx';
import EmptyState from '../../../components/base/EmptyState.jsx';
import FilterChips from '../../../components/base/FilterChips.jsx';
import Permitted from '../../../components/base/Permitted.jsx';
import QueryStatus from '../../../components/base/QueryStatus.jsx';
import Columns from '../../../components/layout/Columns.jsx';
import FigureStrip from '../../../components/layout/FigureStrip.jsx';
import ModuleSlot from '../../../components/layout/ModuleSlot.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import RecordTable from '../../../components/lists/RecordTable.jsx';
import usePagedList from '../../../hooks/records/usePagedList.js';
import useResource from '../../../hooks/records/useResource.js';
import useLayout from '../../../hooks/session/useLayout.js';
import usePollingInterval from '../../../hooks/session/usePollingInterval.js';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import BatchBadge from './BatchBadge.jsx';
import BatchDetails from './BatchDetails.jsx';
import {formatDistance, listDistanceFigures} from './distances.js';
import LimitsButton from './LimitsButton.jsx';
import PlanButton from './PlanButton.jsx';

const PAGE_SIZE = 20;

function listColumns(t) {
  const createCountColumn = name => ({
    name,
    label: t(name),
    type: 'number',
    width: 60,
    render: batch => String(batch[name].length),
  });
  return [
    {name: 'number', label: t('batch'), type: 'code', width: 84},
    {
      name: 'pickerName',
      label: t('picker'),
      width: 100,
      render: batch => batch.pickerName ?? batch.assigneeName ?? '',
    },
    createCountColumn('orders'),
    createCountColumn('stops'),
    {
      name: 'distance',
      label: t('walk'),
      type: 'number',
      width: 70,
      render: batch => formatDistance(batch.distance),
    },
    {name: 'status', width: 110, render: batch => <BatchBadge batch={batch} />},
  ];
}

export default function BatchListScreen({navigation, route}) {
  const {t} = useTranslation('batches');
  const {isWide} = useLayout();
  const {today} = useWarehouse();
  const {isPermitted} = useSession();
  const [selectedId, setSelectedId] = useState(null);
  const paramsByView = {
    open: {status: 'open'},
    completedToday: {status: 'completed', finishedFrom: today, sort: '-number'},
  };
  const view =
    route.params?.view === 'completedToday' ? 'completedToday' : 'open';
  const pollingInterval = usePollingInterval(true);
  const summary = useResource('/pick-batches/summary', {pollingInterval}).data;
  const query = usePagedList('/pick-batches', {
    params: {...paramsByView[view], limit: PAGE_SIZE},
    pollingInterval,
    keepsPreviousResult: false,
  });
  const batches = query.data;
  const selectedBatch =
    batches?.find(({id}) => id === selectedId) ?? batches?.[0];

  const chips = (
    <FilterChips
      value={view}
      onChange={value => navigation.setParams({view: value})}
      options={Object.keys(paramsByView).map(value => ({
        value,
        label: t(`views.${value}`, {qty: summary?.[value].count ?? ''}).trim(),
      }))}
    />
  );
  const setupButtons = (
    <>
      <ModuleSlot name="toteActions" />
      <Permitted permission="manage">
        <LimitsButton />
      </Permitted>
    </>
  );

  return (
    <Screen
      isFullWidth
      title={t('title')}
      summary={chips}
      toolbar={!isWide && chips}
      footer={
        isPermitted('supervise') && (
          <>
            {isWide && setupButtons}
            <PlanButton orderCount={summary?.plannableOrderCount} />
          </>
        )
      }>
      {!batches && <QueryStatus query={query} />}
      {batches?.length === 0 && (
        <EmptyState
          icon="map-marker-path"
          title={t(`empty.${view}`)}
          message={t('empty.message')}
        />
      )}
      {selectedBatch && summary && (
        <FigureStrip
          values={[
            [t('orders'), summary[view].orderCount],
            ...(view === 'open'
              ? [[t('dueToday'), summary.dueOrderCount]]
              : []),
            ...listDistanceFigures(summary[view]),
          ]}
        />
      )}
      {selectedBatch && (
        <Columns hasWideContent>
          <RecordTable
            columns={listColumns(t)}
            records={batches}
            initialRowCount={Infinity}
            selectedKey={selectedBatch.id}
            {...(isWide
              ? {onRowPress: batch => setSelectedId(batch.id)}
              : {getRoute: batch => ['Batch', {id: batch.id}]})}
            footer={
              query.hasNextPage && (
                <AppButton
                  isCompact
                  variant="outline"
                  label={t('common:showMore')}
                  onPress={query.loadNextPage}
                />
              )
            }
          />
          {isWide && <BatchDetails batch={selectedBatch} />}
        </Columns>
      )}
      {!isWide && <ButtonRow>{setupButtons}</ButtonRow>}
    </Screen>
  );
}
