import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import useMoneyFormatter from '../../../hooks/session/useMoneyFormatter.js';
import {formatQty} from '../../../utils/format.js';
import FigureCard from './FigureCard.jsx';
import FigureRow from './FigureRow.jsx';
import useFigure from './useFigure.js';

export default function StockValueCard() {
  const {t} = useTranslation('overview');
  const navigation = useNavigation();
  const formatAmount = useMoneyFormatter();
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
          value={formatAmount(stockValue)}
          onPress={() => navigation.navigate('Valuation')}
        />
      )}
    </FigureCard>
  );
}
