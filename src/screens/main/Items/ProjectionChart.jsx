import {scaleLinear, scaleTime} from 'd3-scale';
import dayjs from 'dayjs';
import {minBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Line} from 'react-native-svg';
import AppText from '../../../components/base/AppText.jsx';
import Card from '../../../components/base/Card.jsx';
import QueryStatus from '../../../components/base/QueryStatus.jsx';
import ChartFrame from '../../../components/charts/ChartFrame.jsx';
import StepArea from '../../../components/charts/StepArea.jsx';
import {formatDate, formatQty} from '../../../utils/format.js';
import {tones} from '../../../utils/theme.js';

const MIN_DAY_COUNT = 28;
/** The time axis is this much longer than the changes, so that the last quantity is visible. */
const TIME_SPAN_RATIO = 1.2;

function ProjectionPlot({projection: {openingQty, points}, reorderPoint}) {
  const {t} = useTranslation('items');
  const start = dayjs(points[0].date);
  const dayCount = dayjs(points.at(-1).date).diff(start, 'day');
  const end = start.add(
    Math.max(MIN_DAY_COUNT, Math.ceil(dayCount * TIME_SPAN_RATIO)),
    'day',
  );
  const steps = [
    {date: start, qty: openingQty},
    ...points,
    {date: end, qty: points.at(-1).qty},
  ];
  const dateFormat = end.diff(start, 'year') > 0 ? 'MMM YYYY' : 'D MMM';
  const quantities = [0, reorderPoint, ...steps.map(step => step.qty)];
  const lowestPoint = minBy(points, point => point.qty);
  return (
    <ChartFrame
      label={t('projection.description', {
        openingQty: formatQty(openingQty),
        lowestQty: formatQty(lowestPoint.qty),
        date: formatDate(lowestPoint.date),
        closingQty: formatQty(points.at(-1).qty),
      })}
      xScale={scaleTime().domain([start, end])}
      yScale={scaleLinear().domain([
        Math.min(...quantities),
        Math.max(1, ...quantities),
      ])}
      xTicks={[...points.map(({date}) => dayjs(date)), end]}
      formatX={day =>
        day.isSame(start) ? t('projection.today') : day.format(dateFormat)
      }>
      {({x, y}) => (
        <>
          <StepArea
            points={steps.map(({date, qty}) => [x(dayjs(date)), y(qty)])}
            baseline={y(0)}
            color={tones.info.accent}
          />
          {reorderPoint > 0 && (
            <Line
              x1={x(start)}
              x2={x(end)}
              y1={y(reorderPoint)}
              y2={y(reorderPoint)}
              stroke={tones.warning.accent}
              strokeWidth={2}
              strokeDasharray="5 4"
            />
          )}
        </>
      )}
    </ChartFrame>
  );
}

/** The chart of `query`, which reads the projection of `item`. */
export default function ProjectionChart({item: {reorderPoint}, query}) {
  const {t} = useTranslation('items');
  return (
    <Card
      title={t('projection.title')}
      trailing={
        query.data &&
        reorderPoint > 0 && (
          <View style={styles.legend}>
            <View style={styles.dashes} />
            <AppText variant="caption">
              {t('projection.reorderPoint', {qty: formatQty(reorderPoint)})}
            </AppText>
          </View>
        )
      }>
      {query.data ? (
        <ProjectionPlot projection={query.data} reorderPoint={reorderPoint} />
      ) : (
        <QueryStatus query={query} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: {flexDirection: 'row', alignItems: 'center', gap: 6},
  dashes: {
    width: 20,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: tones.warning.accent,
  },
});
