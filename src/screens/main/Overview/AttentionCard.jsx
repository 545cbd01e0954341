import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import useFeatureUsage from '../../../hooks/session/useFeatureUsage.js';
import useRouteBuilder from '../../../hooks/session/useRouteBuilder.js';
import {formatQty} from '../../../utils/format.js';
import FigureCard from './FigureCard.jsx';
import FigureRow from './FigureRow.jsx';
import useFigure from './useFigure.js';

const LATE_ROUTES = {
  salesOrders: ['SalesOrders', {filter: 'late'}],
  purchaseOrders: ['PurchaseOrders', {filter: 'late'}],
  workOrders: ['WorkOrders', {filter: 'late'}],
  rentalUnits: ['Rentals', {filter: 'overdue'}],
};

const ROW_FEATURES = {workOrders: 'production', rentalUnits: 'rentals'};

export default function AttentionCard() {
  const {t} = useTranslation('overview');
  const navigation = useNavigation();
  const buildRoute = useRouteBuilder();
  const isFeatureUsed = useFeatureUsage();
  const lateQuery = useFigure('late');
  const shortageQuery = useFigure('shortages');

  function renderRow(name, count, route) {
    const placeholder = t(
      shortageQuery.error ? 'unavailable' : 'common:loading',
    );
    return (
      <FigureRow
        key={name}
        label={t(`attention.${name}`)}
        value={count === undefined ? placeholder : formatQty(count)}
        tone={count > 0 ? 'danger' : 'neutral'}
        onPress={() => navigation.navigate(...route)}
      />
    );
  }

  return (
    <FigureCard title={t('attention.title')} query={lateQuery}>
      {counts => (
        <View style={styles.rows}>
          {Object.entries(LATE_ROUTES)
            .filter(
              ([name, route]) =>
                isFeatureUsed(ROW_FEATURES[name]) && buildRoute(...route),
            )
            .map(([name, route]) => renderRow(name, counts[name], route))}
          {renderRow('shortages', shortageQuery.data?.itemCount, ['Planning'])}
        </View>
      )}
    </FigureCard>
  );
}

const styles = StyleSheet.create({rows: {gap: 6}});
