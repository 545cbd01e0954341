import {useNavigation} from '@react-navigation/native';
import {compact} from 'es-toolkit';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../../components/base/AppText.jsx';
import Badge from '../../../components/base/Badge.jsx';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import Notice from '../../../components/base/Notice.jsx';
import QuantityStrip from '../../../components/base/QuantityStrip.jsx';
import useFeatureUsage from '../../../hooks/session/useFeatureUsage.js';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {formatDate, formatQty, joinDetails} from '../../../utils/format.js';
import {tones} from '../../../utils/theme.js';
import DemandList from './DemandList.jsx';
import LinkRow from './LinkRow.jsx';
import SuggestionActions from './SuggestionActions.jsx';
import TransferButton, {describeSuggestedTransfer} from './TransferButton.jsx';

function Requirement({row}) {
  const {t} = useTranslation('planning');
  const isLate = row.orderByDate < useWarehouse().today;
  return (
    <>
      <AppText variant="caption" color={isLate ? tones.danger.text : undefined}>
        {joinDetails(
          t('needBy', {date: formatDate(row.needByDate)}),
          t(`orderBy.${row.supplyType}`, {date: formatDate(row.orderByDate)}),
          isLate && t('late'),
        )}
      </AppText>
      <KeyValueRow
        label={t('componentDemand')}
        value={formatQty(row.componentDemandQty)}
      />
      <DemandList row={row} />
    </>
  );
}

/** One item that is short. Each quantity opens the stock or the orders behind it. */
function PlanningCard({row, ...actionProps}) {
  const {t} = useTranslation('planning');
  const navigation = useNavigation();
  const {isPermitted} = useSession();
  const canOrder = isPermitted('purchase');
  const hasProduction = useFeatureUsage()('production');
  const {itemId} = row;
  const createListOpener = (screen, filter) => () =>
    navigation.navigate(screen, {itemId, filter});
  return (
    <Card
      title={row.name}
      subtitle={joinDetails(
        row.sku,
        t('reorderPoint', {qty: formatQty(row.reorderPoint)}),
      )}
      trailing={
        <Badge
          tone="danger"
          icon="arrow-down"
          label={t('short', {qty: formatQty(row.shortfall)})}
        />
      }
      isHighlighted={actionProps.isSelected}
      actions={
        canOrder &&
        row.suggestedQty > 0 && <SuggestionActions row={row} {...actionProps} />
      }>
      <QuantityStrip
        values={compact([
          [
            t('onHand'),
            row.onHand,
            () => navigation.navigate('Item', {id: itemId}),
          ],
          [
            t('onOrder'),
            row.openPoQty,
            createListOpener('PurchaseOrders', 'open'),
          ],
          hasProduction && [
            t('beingMade'),
            row.openWoQty,
            createListOpener('WorkOrders', 'open'),
          ],
          [
            t('sold'),
            row.openSoQty,
            isPermitted('viewSales')
              ? createListOpener('SalesOrders', 'unshipped')
              : undefined,
          ],
        ])}
      />
      <AppText variant="caption">
        {joinDetails(
          t('projected', {qty: formatQty(row.projectedQty), uom: row.uom}),
          row.supplyType === 'buy' && row.supplierName,
          ...['maxQty', 'minOrderQty', 'orderMultiple'].map(
            name =>
              row[name] > 0 && t(`rules.${name}`, {qty: formatQty(row[name])}),
          ),
        )}
      </AppText>
      {row.demands && <Requirement row={row} />}
      {row.draftPoQty > 0 && (
        <LinkRow
          label={t('onDraftPurchaseOrders')}
          qty={row.draftPoQty}
          onPress={createListOpener('PurchaseOrders', 'draft')}
        />
      )}
      {row.draftWoQty > 0 && (
        <LinkRow
          label={t('onDraftWorkOrders')}
          qty={row.draftWoQty}
          onPress={createListOpener('WorkOrders', 'draft')}
        />
      )}
      {['transferInQty', 'transferOutQty'].map(
        name =>
          row[name] > 0 && (
            <LinkRow
              key={name}
              label={t(name)}
              qty={row[name]}
              onPress={createListOpener('TransferOrders', 'open')}
            />
          ),
      )}
      {canOrder && row.suggestedTransfer && (
        <TransferButton
          itemIds={[itemId]}
          label={t('transfer.action', {
            source: describeSuggestedTransfer(t, row),
          })}
        />
      )}
      {row.deleted && <Notice tone="warning" message={t('deletedComponent')} />}
      {row.needsSupplier && row.suggestedQty > 0 && (
        <Notice
          tone="warning"
          message={t(hasProduction ? 'noSource' : 'noSupplier')}
        />
      )}
    </Card>
  );
}

export default memo(PlanningCard);
