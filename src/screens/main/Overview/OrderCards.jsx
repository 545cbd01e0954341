import {useNavigation} from '@react-navigation/native';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../../components/base/AppText.jsx';
import QuantityStrip from '../../../components/base/QuantityStrip.jsx';
import DonutChart from './DonutChart.jsx';
import FigureCard from './FigureCard.jsx';
import useFigure from './useFigure.js';

const SUPPLY_SCREENS = {
  purchaseOrders: 'PurchaseOrders',
  workOrders: 'WorkOrders',
};

export default function OrderCards() {
  const {t} = useTranslation('overview');
  const navigation = useNavigation();
  const query = useFigure('orders');
  return (
    <>
      <FigureCard title={t('sales.title')} query={query}>
        {({salesOrders}) => (
          <DonutChart
            stages={Object.entries(salesOrders).map(([status, count]) => ({
              status,
              count,
            }))}
            totalLabel={t('sales.total')}
            totalFilter="unshipped"
            onOpen={filter => navigation.navigate('SalesOrders', {filter})}
          />
        )}
      </FigureCard>
      <FigureCard title={t('supply.title')} query={query}>
        {counts =>
          Object.entries(SUPPLY_SCREENS).map(([collection, screen]) => (
            <Fragment key={collection}>
              <AppText variant="label">{t(`supply.${collection}`)}</AppText>
              <QuantityStrip
                values={Object.entries(counts[collection]).map(
                  ([filter, count]) => [
                    t(`common:status.${filter}`),
                    count,
                    () => navigation.navigate(screen, {filter}),
                  ],
                )}
              />
            </Fragment>
          ))
        }
      </FigureCard>
    </>
  );
}
