import {
  COVERAGE_FIELDS,
  createUnitFilters,
  isUnitOut,
} from '@aisleworks/domain/features/rentals/units.js';
import {createDueDateColumn} from '../../../components/lists/columns.jsx';
import {sortByDueDate} from '../../../utils/sortByDueDate.js';

const permission = 'rent';
const feature = 'rentals';

const UNIT_COLUMNS = [{name: 'serial', type: 'code'}, {name: 'itemName'}];

function listUnits({state, today}, filter) {
  return state.list('rentalUnits').filter(createUnitFilters(today)[filter]);
}

function createPanel(filter, icon, listDetailColumns) {
  return {
    textKey: `home:panels.rentals.${filter}`,
    position: 60,
    feature,
    isSecondary: filter !== 'out',
    icon,
    listRecords: context => sortByDueDate(listUnits(context, filter)),
    listColumns: () => [...UNIT_COLUMNS, ...listDetailColumns()],
    getRoute: ({id}) => ['RentalUnit', {id}],
    listRoute: ['Rentals', {filter}],
    permission,
  };
}

export default {
  homeActions: [
    {label: 'rentals:checkOut.title', icon: 'export', screen: 'CheckOut'},
    {label: 'rentals:checkIn.title', icon: 'import', screen: 'CheckIn'},
    {label: 'rentals:enrol.title', icon: 'plus', screen: 'EnrolUnits'},
  ].map(action => ({...action, isSecondary: true, permission})),
  homeFigures: ['overdue', 'dueSoon', 'out', 'available', 'repair'].map(
    filter => ({
      label: `home:figures.rentals.${filter}`,
      position: 60,
      feature,
      isSecondary: filter !== 'overdue',
      screen: 'Rentals',
      params: {filter},
      getCount: context => listUnits(context, filter).length,
      permission,
    }),
  ),
  homePanels: [
    createPanel('out', 'calendar-clock-outline', () => [
      {name: 'customerName'},
      createDueDateColumn(isUnitOut, {width: 150}),
    ]),
    createPanel('available', 'check-circle-outline', () => [
      {name: 'sku', width: 100},
    ]),
    createPanel('repair', 'wrench-outline', () => [{name: 'conditionNote'}]),
    createPanel('renewal', 'shield-alert-outline', () =>
      COVERAGE_FIELDS.map(name => ({name, type: 'date', width: 130})),
    ),
  ],
};
