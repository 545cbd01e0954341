import {getMonthStart} from '@aisleworks/domain/common/dates.js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {getMonthToDate} from '../../../components/form/DateRangeFields.jsx';
import {useColumns} from '../../../components/lists/columns.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {formatPercent} from '../../../utils/format.js';
import {GROUPINGS} from '../Reports/groupings.js';
import ReportChart from '../Reports/ReportChart.jsx';
import FigureCard from './FigureCard.jsx';
import FigureRow from './FigureRow.jsx';
import {usePolledResource} from './useFigure.js';

const MONTH_COUNT = 6;
const MONTH_VIEW = {...GROUPINGS.month, groupBy: 'month'};

export default function RevenueCard() {
  const {t} = useTranslation('overview');
  const navigation = useNavigation();
  const {today} = useWarehouse();
  const query = usePolledResource('/reports/sales', {
    from: getMonthStart(today, 1 - MONTH_COUNT),
  });
  const columns = useColumns([
    {
      name: 'revenue',
      label: t('reports:figures.revenue'),
      type: 'money',
      tone: 'info',
    },
    {
      name: 'margin',
      label: t('reports:figures.margin'),
      type: 'money',
      tone: 'success',
    },
  ]);
  const month = query.data?.data.find(({id}) => today.startsWith(id));
  return (
    <FigureCard title={t('revenue.title')} query={query}>
      {({data: rows}) => (
        <>
          {rows.length > 1 && (
            <ReportChart view={MONTH_VIEW} rows={rows} columns={columns} />
          )}
          {columns.map(({name, tone, formatCell}) => (
            <FigureRow
              key={name}
              tone={tone}
              label={t(`revenue.${name}`)}
              detail={
                name === 'margin' &&
                month?.marginPct &&
                formatPercent(month.marginPct)
              }
              value={formatCell(month?.[name] ?? 0)}
              onPress={() =>
                navigation.navigate('SalesReport', {
                  ...getMonthToDate(today),
                  filter: 'customer',
                })
              }
            />
          ))}
        </>
      )}
    </FigureCard>
  );
}
