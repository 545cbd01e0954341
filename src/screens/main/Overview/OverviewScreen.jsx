import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Screen from '../../../components/layout/Screen.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {metrics} from '../../../utils/theme.js';
import ActivityCard from './ActivityCard.jsx';
import AttentionCard from './AttentionCard.jsx';
import DevicesCard from './DevicesCard.jsx';
import OrderCards from './OrderCards.jsx';
import QuotePipelineCard from './QuotePipelineCard.jsx';
import StockValueCard from './StockValueCard.jsx';

export default function OverviewScreen() {
  const {t} = useTranslation('overview');
  const {warehouse} = useWarehouse();
  return (
    <Screen isFullWidth title={t('title')} subtitle={warehouse.name}>
      <View style={styles.columns}>
        <View style={styles.column}>
          <AttentionCard />
          <OrderCards />
        </View>
        <View style={styles.column}>
          <StockValueCard />
          <QuotePipelineCard />
          <ActivityCard />
          <DevicesCard />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', flexWrap: 'wrap', gap: metrics.gap},
  column: {flexGrow: 1, flexBasis: 380, maxWidth: '100%', gap: metrics.gap},
});
