import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getMonthToDate} from '../../../components/form/DateRangeFields.jsx';
import RecordListScreen from '../../../components/lists/RecordListScreen.jsx';
import ClosePeriodDialog from './ClosePeriodDialog.jsx';

export default function PeriodsScreen() {
  const {t} = useTranslation('journal');
  const [isClosing, setIsClosing] = useState(false);
  return (
    <>
      <RecordListScreen
        title={t('reports:reports.periods.title')}
        url="/periods"
        isSearchable={false}
        columns={[
          {
            name: 'through',
            label: t('periods.through'),
            type: 'date',
            isBold: true,
          },
          {name: 'closedByName', label: t('periods.closedBy')},
          {name: 'closedAt', label: t('periods.closedAt'), type: 'timestamp'},
          {name: 'closingValue', label: t('closingInventory'), type: 'money'},
        ]}
        getKey={period => period.through}
        getRoute={({through}) => ['Journal', getMonthToDate(through)]}
        createAction={{
          icon: 'lock-outline',
          label: t('periods.close'),
          onPress: () => setIsClosing(true),
        }}
        empty={{
          icon: 'lock-outline',
          title: t('periods.empty'),
          message: t('periods.emptyHint'),
        }}
      />
      {isClosing && <ClosePeriodDialog onClose={() => setIsClosing(false)} />}
    </>
  );
}
