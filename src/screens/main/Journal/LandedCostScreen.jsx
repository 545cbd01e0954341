import {MAX_RECEIPT_COUNT} from '@aisleworks/domain/features/journal/landedCost.js';
import {xor} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import Card from '../../../components/base/Card.jsx';
import Checkbox from '../../../components/base/Checkbox.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import Notice from '../../../components/base/Notice.jsx';
import SearchField from '../../../components/base/SearchField.jsx';
import CardList from '../../../components/layout/CardList.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import usePagedList from '../../../hooks/records/usePagedList.js';
import useMoneyFormatter from '../../../hooks/session/useMoneyFormatter.js';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {formatTimestamp, joinDetails} from '../../../utils/format.js';
import LandedCostDialog from './LandedCostDialog.jsx';

export default function LandedCostScreen() {
  const {t} = useTranslation('journal');
  const {isOnline} = useSession();
  const {warehouse} = useWarehouse();
  const formatAmount = useMoneyFormatter();
  const [search, setSearch] = useState('');
  const [receiptIds, setReceiptIds] = useState([]);
  const [isAdding, setIsAdding] = useState(false);
  const query = usePagedList('/landed-costs/receipts', {search});

  function renderReceipt(receipt) {
    const isChecked = receiptIds.includes(receipt.id);
    return (
      <Card isHighlighted={isChecked}>
        <Checkbox
          label={
            joinDetails(receipt.orderNumber, receipt.supplierName) ||
            t('reports:noOrder')
          }
          hint={formatTimestamp(receipt.occurredAt)}
          isChecked={isChecked}
          disabled={!isChecked && receiptIds.length === MAX_RECEIPT_COUNT}
          onChange={() => setReceiptIds(ids => xor(ids, [receipt.id]))}
        />
        <KeyValueRow
          label={t('landedCost.goods')}
          value={formatAmount(receipt.totalCost)}
        />
        <KeyValueRow
          label={t('landedCost.addedSoFar')}
          value={receipt.landedCost !== 0 && formatAmount(receipt.landedCost)}
        />
      </Card>
    );
  }

  return (
    <Screen
      hasList
      isFullWidth
      title={t('reports:reports.landedCost.title')}
      subtitle={warehouse.name}
      toolbar={
        <SearchField
          label={t('landedCost.search')}
          value={search}
          onChange={setSearch}
        />
      }
      footer={
        <AppButton
          label={t('landedCost.add', {count: receiptIds.length})}
          disabled={!isOnline || receiptIds.length === 0}
          onPress={() => setIsAdding(true)}
        />
      }>
      <CardList
        hasColumns
        query={query}
        header={
          query.data?.length > 0 && <Notice message={t('landedCost.hint')} />
        }
        renderRecord={renderReceipt}
        empty={
          search
            ? {icon: 'magnify', title: t('common:noMatches')}
            : {icon: 'ferry', title: t('landedCost.empty')}
        }
      />
      {isAdding && (
        <LandedCostDialog
          receiptIds={receiptIds}
          onAdded={() => setReceiptIds([])}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
