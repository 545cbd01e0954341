import {useTranslation} from 'react-i18next';
import Columns from '../../../components/layout/Columns.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import {useContentWidth} from '../../../hooks/session/useLayout.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import ActivityCard from './ActivityCard.jsx';
import AttentionCard from './AttentionCard.jsx';
import DevicesCard from './DevicesCard.jsx';
import OrderCards from './OrderCards.jsx';
import QuotePipelineCard from './QuotePipelineCard.jsx';
import RevenueCard from './RevenueCard.jsx';
import StockValueCard from './StockValueCard.jsx';

const THREE_COLUMN_WIDTH = 1180;

export default function OverviewScreen() {
  const {t} = useTranslation('overview');
  const {warehouse} = useWarehouse();
  const hasThreeColumns = useContentWidth() >= THREE_COLUMN_WIDTH;
  return (
    <Screen isFullWidth title={t('title')} subtitle={warehouse.name}>
      <Columns>
        <>
          <AttentionCard />
          {hasThreeColumns ? (
            <>
              <RevenueCard />
              <StockValueCard />
              <DevicesCard />
            </>
          ) : (
            <OrderCards />
          )}
        </>
        {hasThreeColumns && <OrderCards />}
        <>
          {!hasThreeColumns && <RevenueCard />}
          {!hasThreeColumns && <StockValueCard />}
          <QuotePipelineCard />
          <ActivityCard />
          {!hasThreeColumns && <DevicesCard />}
        </>
      </Columns>
    </Screen>
  );
}
