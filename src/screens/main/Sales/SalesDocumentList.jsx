import {useNavigation, useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import StageTrack from '../../../components/base/StageTrack.jsx';
import StatusBadge from '../../../components/base/StatusBadge.jsx';
import {createCustomerFilter} from '../../../components/lists/commonFilters.js';
import RecordListScreen from '../../../components/lists/RecordListScreen.jsx';
import {
  createStatusFilter,
  listStatusPresets,
} from '../../../components/lists/statusFilters.js';
import PdfButton from '../../../components/records/PdfButton.jsx';
import useMoneyFormatter from '../../../hooks/session/useMoneyFormatter.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {joinDetails} from '../../../utils/format.js';

/**
 * The list of quotes or sales orders, narrowed by the route's `itemId`. `extraPresets`
 * precede one preset per status, and `renderDetails(record)` adds rows to each card.
 */
export default function SalesDocumentList({
  url,
  detailScreen,
  stages,
  statuses,
  extraPresets,
  extraFilters = [],
  renderDetails,
  ...listProps
}) {
  const {t} = useTranslation('sales');
  const navigation = useNavigation();
  const {itemId} = useRoute().params ?? {};
  const {state} = useWarehouse();
  const formatAmount = useMoneyFormatter();

  function renderCard(record) {
    return (
      <Card
        title={record.number}
        subtitle={joinDetails(record.customerName, record.customerReference)}
        trailing={<StatusBadge status={record.status} />}
        actions={
          <PdfButton url={`${url}/${record.id}/pdf`} name={record.number} />
        }
        style={styles.card}
        onPress={() => navigation.navigate(detailScreen, {id: record.id})}>
        <StageTrack stages={stages} current={record.status} />
        <KeyValueRow
          isEmphasized
          label={t('lines.count', {count: record.lines.length})}
          value={formatAmount(record.total)}
        />
        {renderDetails(record)}
      </Card>
    );
  }

  return (
    <RecordListScreen
      keepOffline
      url={url}
      params={{itemId}}
      subtitle={state.get('items', itemId)?.name}
      presets={[
        {value: 'all', label: t('common:all')},
        ...extraPresets,
        ...listStatusPresets(statuses),
      ]}
      filters={[
        createStatusFilter(statuses),
        createCustomerFilter(),
        ...extraFilters,
      ]}
      getRoute={({id}) => [detailScreen, {id}]}
      renderRecord={renderCard}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({card: {flexGrow: 1}});
