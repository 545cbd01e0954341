import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {formatQty} from '../../../utils/format.js';
import FigureCard from './FigureCard.jsx';
import FigureRow from './FigureRow.jsx';
import useFigure from './useFigure.js';
import useValueFormatter from './useValueFormatter.js';

export default function StockValueCard() {
  const {t} = useTranslation('overview');
  const navigation = useNavigation();
  const formatValue = useValueFormatter();
  const query = useFigure('stock-value');
  return (
    <FigureCard
      title={t('stock.title')}
      subtitle={t('stock.subtitle')}
      query={query}>
      {({stockValue, itemCount}) => (
        <FigureRow
          tone="info"
          label={t('stock.items', {
            count: itemCount,
            qty: formatQty(itemCount),
          })}
          value={formatValue(stockValue)}
          onPress={() => navigation.navigate('Valuation')}
        />
      )}
    </FigureCard>
  );
}
