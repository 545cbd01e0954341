import {ACCURACY_PERIODS} from '@aisleworks/domain/features/counts/accuracy.js';
import {listDueBins} from '@aisleworks/domain/features/counts/dueBins.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import ButtonRow from '../../../components/base/ButtonRow.jsx';
import FilterChips from '../../../components/base/FilterChips.jsx';
import Permitted from '../../../components/base/Permitted.jsx';
import Columns from '../../../components/layout/Columns.jsx';
import FigureStrip from '../../../components/layout/FigureStrip.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import QueryTable from '../../../components/pages/QueryTable.jsx';
import usePagedList from '../../../hooks/records/usePagedList.js';
import useResource from '../../../hooks/records/useResource.js';
import useLayout from '../../../hooks/session/useLayout.js';
import useMoneyFormatter from '../../../hooks/session/useMoneyFormatter.js';
import usePollingInterval from '../../../hooks/session/usePollingInterval.js';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import AccuracyCharts from './AccuracyCharts.jsx';
import ClassTable from './ClassTable.jsx';
import ProgrammeCard from './ProgrammeCard.jsx';

const SETTINGS_SCREENS = {
  AdjustmentReasons: 'reasons.title',
  CountSettings: 'settings.title',
};

function ClosedProgrammeTable() {
  const {t} = useTranslation('counts', {keyPrefix: 'programmes'});
  return (
    <QueryTable
      title={t('history')}
      query={usePagedList('/count-programmes', {
        params: {status: 'closed', limit: 5},
      })}
      columns={[
        {name: 'name'},
        {name: 'startedAt', type: 'timestamp'},
        {
          name: 'countedBinCount',
          render: ({countedBinCount, binCount}) =>
            t('progress', {countedBinCount, count: binCount}),
        },
      ]}
      emptyMessage={t('noHistory')}
    />
  );
}

export default function CountsScreen({navigation}) {
  const {t} = useTranslation('counts');
  const {state, today, warehouse} = useWarehouse();
  const {isOnline, isPermitted} = useSession();
  const {isWide} = useLayout();
  const formatAmount = useMoneyFormatter();
  const [period, setPeriod] = useState(ACCURACY_PERIODS[0]);
  const accuracyQuery = useResource('/count-accuracy', {params: {period}});
  const programmeQuery = useResource('/count-programmes', {
    params: {status: 'open'},
    pollingInterval: usePollingInterval(true),
  });
  const {lineCount, accuracyPct, shrinkageValue} =
    accuracyQuery.data?.totals ?? {};
  const settingsButtons =
    isPermitted('manage') &&
    Object.entries(SETTINGS_SCREENS).map(([screen, labelKey]) => (
      <AppButton
        key={screen}
        isCompact
        variant="outline"
        label={t(labelKey)}
        onPress={() => navigation.navigate(screen)}
      />
    ));

  return (
    <Screen
      isFullWidth
      title={t('title')}
      subtitle={warehouse.name}
      footer={
        <>
          {isWide && settingsButtons}
          <Permitted permission="supervise">
            <AppButton
              icon="plus"
              label={t('programmes.start')}
              disabled={!isOnline}
              onPress={() => navigation.navigate('CountProgrammeForm')}
            />
          </Permitted>
        </>
      }>
      <FigureStrip
        values={[
          [
            t('figures.due'),
            listDueBins(state, today).length,
            isPermitted('moveStock')
              ? () => navigation.navigate('CountsDue')
              : undefined,
          ],
          [
            t('figures.approvals'),
            state
              .list('stockExceptions')
              .filter(({kind}) => kind === 'approval').length,
            () => navigation.navigate('Exceptions'),
          ],
          [t('figures.lineCount'), lineCount ?? '–'],
          [
            t('accuracyPct.title'),
            lineCount ? t('percent', {value: accuracyPct}) : '–',
          ],
          [
            t('shrinkageValue.title'),
            shrinkageValue === undefined ? '–' : formatAmount(shrinkageValue),
          ],
        ]}
      />
      {programmeQuery.data?.data.map(programme => (
        <ProgrammeCard key={programme.id} programme={programme} />
      ))}
      <FilterChips
        options={ACCURACY_PERIODS.map(value => ({
          value,
          label: t(`periods.${value}`),
        }))}
        value={period}
        onChange={setPeriod}
      />
      <AccuracyCharts query={accuracyQuery} period={period} />
      <Columns>
        <ClassTable />
        <ClosedProgrammeTable />
      </Columns>
      {!isWide && <ButtonRow>{settingsButtons}</ButtonRow>}
    </Screen>
  );
}
