import {sumDecimals} from '@aisleworks/domain/common/decimal.js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import useMoneyFormatter from '../../../hooks/session/useMoneyFormatter.js';
import DonutChart from './DonutChart.jsx';
import FigureCard from './FigureCard.jsx';
import useFigure from './useFigure.js';

export default function QuotePipelineCard() {
  const {t} = useTranslation('overview');
  const navigation = useNavigation();
  const formatAmount = useMoneyFormatter();
  const query = useFigure('quotes');
  const total =
    query.data &&
    formatAmount(sumDecimals(query.data.stages, stage => stage.total));
  return (
    <FigureCard
      title={t('quotes.title')}
      subtitle={total && t('quotes.subtitle', {total})}
      query={query}>
      {({stages}) => (
        <DonutChart
          stages={stages.map(stage => ({
            status: stage.status,
            count: stage.quoteCount,
            detail: formatAmount(stage.total),
          }))}
          totalLabel={t('quotes.total')}
          totalFilter="open"
          onOpen={filter => navigation.navigate('Quotes', {filter})}
        />
      )}
    </FigureCard>
  );
}
