import {
  COVERAGE_FIELDS,
  createUnitFilterParams,
  isUnitOut,
  UNIT_STATES,
} from '@aisleworks/domain/features/rentals/units.js';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import StatusBadge from '../../../components/base/StatusBadge.jsx';
import {
  createDueDateColumn,
  createStatusColumn,
  getValueLabels,
} from '../../../components/lists/columns.jsx';
import {
  createCategoryFilter,
  createChoiceFilter,
  createCustomerFilter,
  createItemFilter,
  listDateRangeFilters,
} from '../../../components/lists/commonFilters.js';
import RecordListScreen from '../../../components/lists/RecordListScreen.jsx';
import ScanNavigationFeedback from '../../../components/scan/ScanNavigationFeedback.jsx';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import FleetTaskButtons from './FleetTaskButtons.jsx';

/** The fleet as the server lists it. */
export default function FleetTable({navigation}) {
  const {t} = useTranslation('rentals');
  const {today} = useWarehouse();
  const {isPermitted} = useSession();
  const stateColumn = createStatusColumn(UNIT_STATES, {
    name: 'state',
    render: unit => (
      <StatusBadge status={unit.overdue ? 'overdue' : unit.state} />
    ),
  });
  const typeColumn = {
    name: 'rentalType',
    label: t('checkOut.type'),
    valueLabels: getValueLabels('rentals:types'),
    isHidden: true,
  };

  return (
    <RecordListScreen
      isPolled
      title={t('title')}
      url="/rental-units"
      scanPanel={<ScanNavigationFeedback />}
      searchLabel={t('search')}
      presets={Object.entries({all: {}, ...createUnitFilterParams(today)}).map(
        ([value, params]) => ({
          value,
          params,
          label: t(`filters.${value}`),
          isSecondary: UNIT_STATES.includes(value),
          empty: {icon: 'calendar-clock-outline', title: t(`empty.${value}`)},
        }),
      )}
      columns={[
        {name: 'serial', type: 'code', isSortable: true},
        {name: 'sku', width: 110, isSortable: true, isHidden: true},
        {name: 'itemName', width: 190, isSortable: true},
        stateColumn,
        {name: 'customerName', width: 190, isSortable: true},
        typeColumn,
        createDueDateColumn(isUnitOut),
        ...COVERAGE_FIELDS.map(name => ({
          name,
          type: 'date',
          width: 135,
          isSortable: true,
          isSecondary: true,
        })),
        {name: 'conditionNote', isHidden: true},
      ]}
      filters={[
        createChoiceFilter(stateColumn),
        createChoiceFilter(typeColumn),
        createCustomerFilter(),
        createItemFilter(),
        createCategoryFilter(),
        ...listDateRangeFilters('due'),
      ]}
      describeCount={values => t('common:stock.units', values)}
      getRoute={({id}) => ['RentalUnit', {id}]}
      footer={
        isPermitted('rent') && (
          <>
            <AppButton
              variant="outline"
              icon="plus"
              label={t('enrol.title')}
              onPress={() => navigation.navigate('EnrolUnits')}
            />
            <FleetTaskButtons />
          </>
        )
      }
    />
  );
}
