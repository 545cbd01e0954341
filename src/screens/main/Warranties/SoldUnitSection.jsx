import {findSerialBalance} from '@aisleworks/domain/ledger/tracking.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import Notice from '../../../components/base/Notice.jsx';
import DetailGrid from '../../../components/layout/DetailGrid.jsx';
import {createStatusColumn} from '../../../components/lists/columns.jsx';
import RecordTable from '../../../components/lists/RecordTable.jsx';
import RecordLinkRow from '../../../components/pages/RecordLinkRow.jsx';
import {buildCustomerLink} from '../../../components/pages/subjects.js';
import useResource from '../../../hooks/records/useResource.js';
import useRouteBuilder from '../../../hooks/session/useRouteBuilder.js';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {formatDate} from '../../../utils/format.js';
import CoverBadge from './CoverBadge.jsx';
import NewClaimDialog from './NewClaimDialog.jsx';

function OwnerCard({unit}) {
  const {t} = useTranslation('warranties');
  const {isOnline, isPermitted} = useSession();
  const [isClaiming, setIsClaiming] = useState(false);
  return (
    <Card
      title={t('unit.title')}
      trailing={<CoverBadge isCovered={unit.isCovered} />}
      actions={
        isPermitted('handleClaims') &&
        unit.claims[0]?.status !== 'open' && (
          <AppButton
            isCompact
            icon="plus"
            label={t('new.title')}
            disabled={!isOnline}
            onPress={() => setIsClaiming(true)}
          />
        )
      }>
      <DetailGrid>
        <RecordLinkRow {...buildCustomerLink(unit)} />
        <RecordLinkRow
          label={t('common:fields.orderNumber')}
          value={unit.orderNumber}
          screen="SalesOrder"
          id={unit.salesOrderId}
        />
        <KeyValueRow label={t('unit.replaces')} value={unit.replacedSerial} />
        <KeyValueRow
          label={t('unit.soldOn')}
          value={formatDate(unit.warrantyStart)}
        />
        <KeyValueRow
          label={t('common:fields.warrantyEnd')}
          value={formatDate(unit.warrantyEnd)}
        />
      </DetailGrid>
      {isClaiming && (
        <NewClaimDialog unit={unit} onClose={() => setIsClaiming(false)} />
      )}
    </Card>
  );
}

function OwnerHistory({units}) {
  const {t} = useTranslation('warranties');
  const buildRoute = useRouteBuilder();
  const events = units.flatMap(unit => [
    ...unit.claims.map(claim => ({
      ...claim,
      number: t('unit.claimEvent', {number: claim.number}),
      details: claim.note,
      occurredAt: claim.createdAt,
      route: ['WarrantyClaim', {id: claim.id}],
    })),
    {
      id: unit.id,
      number: unit.replacedSerial
        ? t('unit.replacementEvent', {serial: unit.replacedSerial})
        : t('unit.saleEvent', {number: unit.orderNumber}),
      details: unit.customerName,
      occurredAt: unit.shippedAt,
      status: unit.status === 'returned' ? 'returned' : 'shipped',
      route: unit.replacedSerial
        ? ['Item', {id: unit.itemId, lotOrSerial: unit.replacedSerial}]
        : buildRoute('SalesOrder', {id: unit.salesOrderId}),
    },
  ]);
  return (
    <RecordTable
      title={t('unit.history')}
      records={events}
      columns={[
        {name: 'number', label: t('unit.event'), type: 'code', width: 200},
        {name: 'details', width: 240},
        {name: 'occurredAt', label: t('common:fields.date'), type: 'timestamp'},
        createStatusColumn([], {isSortable: false}),
      ]}
      getRoute={event => event.route}
    />
  );
}

/** The owner, cover, sales and claims of a serial that is not in this warehouse's stock. */
export default function SoldUnitSection({item, lotOrSerial}) {
  const {t} = useTranslation('warranties');
  const {state, company} = useWarehouse();
  const mayBeSold =
    company.hasSoldSerials &&
    item.tracking === 'serial' &&
    !findSerialBalance(state, {itemId: item.id, lotOrSerial});
  const {
    data: page,
    error,
    refetch,
  } = useResource(mayBeSold && '/sold-units', {
    params: {itemId: item.id, serial: lotOrSerial},
  });
  if (mayBeSold && error && !page) {
    return (
      <Notice
        tone="neutral"
        message={t(error.status === 0 ? 'unit.offline' : 'unit.loadFailed')}
        action={{label: t('common:retry'), onPress: refetch}}
      />
    );
  }
  if (!mayBeSold || !page?.data.length) {
    return null;
  }
  const unit = page.data.find(({status}) => status === 'withCustomer');
  return (
    <>
      {unit && <OwnerCard key={unit.id} unit={unit} />}
      <OwnerHistory units={page.data} />
    </>
  );
}
