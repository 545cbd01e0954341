import {useNavigation} from '@react-navigation/native';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../../components/base/AppText.jsx';
import QuantityStrip from '../../../components/base/QuantityStrip.jsx';
import useFeatureUsage from '../../../hooks/session/useFeatureUsage.js';
import DonutChart from './DonutChart.jsx';
import FigureCard from './FigureCard.jsx';
import useFigure from './useFigure.js';

export default function OrderCards() {
  const {t} = useTranslation('overview');
  const navigation = useNavigation();
  const query = useFigure('orders');
  const hasProduction = useFeatureUsage()('production');
  const supplyScreens = {
    purchaseOrders: 'PurchaseOrders',
    ...(hasProduction && {workOrders: 'WorkOrders'}),
  };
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
      <FigureCard
        title={t(hasProduction ? 'supply.title' : 'supply.purchasingTitle')}
        query={query}>
        {counts =>
          Object.entries(supplyScreens).map(([collection, screen]) => (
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
