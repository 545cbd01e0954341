import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import AppText from '../../../components/base/AppText.jsx';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import Notice from '../../../components/base/Notice.jsx';
import StatusBadge from '../../../components/base/StatusBadge.jsx';
import {createUnitColumn} from '../../../components/lists/columns.jsx';
import RecordTable from '../../../components/lists/RecordTable.jsx';
import {LINE_ITEM_COLUMNS} from '../../../components/pages/itemColumns.js';
import {getItemRoute} from '../../../components/pages/itemRoutes.js';
import RecordLinkRow from '../../../components/pages/RecordLinkRow.jsx';
import RecordPage from '../../../components/pages/RecordPage.jsx';
import {buildCustomerLink} from '../../../components/pages/subjects.js';
import {createRecordScreen} from '../../../components/records/createRecordScreen.jsx';
import RecordActions from '../../../components/records/RecordActions.jsx';
import useSession from '../../../hooks/session/useSession.js';
import {
  formatDate,
  formatTimestamp,
  joinDetails,
} from '../../../utils/format.js';
import ClaimActionDialog from './ClaimActionDialog.jsx';
import {CLAIM_ACTIONS} from './claimActions.jsx';
import {CLAIMS_URL} from './claimRequests.js';
import CoverNotice from './CoverNotice.jsx';

function ClaimNotices({claim}) {
  const {t} = useTranslation('warranties');
  const isOpen = claim.status === 'open';
  return (
    <>
      {isOpen && <CoverNotice isCovered={claim.isCovered} />}
      {claim.loanUnitId && (
        <Notice
          tone={isOpen ? 'info' : 'warning'}
          message={t('loanOut', {
            serial: claim.loanSerial,
            date: formatDate(claim.loanDueDate),
          })}
        />
      )}
    </>
  );
}

function ClaimLinks({claim}) {
  const {t} = useTranslation();
  const getProps = field => ({
    label: t(`fields.${field}`),
    value: claim[field],
  });
  const getSerialProps = field => ({
    ...getProps(field),
    screen: 'Item',
    id: claim[field],
    params: {id: claim.itemId, lotOrSerial: claim[field]},
  });
  return (
    <>
      <RecordLinkRow {...getSerialProps('serial')} />
      <RecordLinkRow {...getSerialProps('replacementSerial')} />
      <RecordLinkRow
        {...getProps('orderNumber')}
        screen="SalesOrder"
        id={claim.salesOrderId}
      />
      <RecordLinkRow
        {...getProps('loanSerial')}
        screen="RentalUnit"
        id={claim.loanUnitId}
      />
      <RecordLinkRow
        {...getProps('invoiceNumber')}
        screen="Invoice"
        id={claim.invoiceId}
      />
      <RecordLinkRow
        {...getProps('creditNoteNumber')}
        screen="Invoice"
        id={claim.creditNoteId}
      />
    </>
  );
}

function ClaimDetail({claim}) {
  const {t} = useTranslation('warranties');
  const navigation = useNavigation();
  const {isOnline, isPermitted} = useSession();
  const [dialog, setDialog] = useState(null);
  const isOpen = claim.status === 'open';

  const renderButton = (name, props) =>
    isOpen &&
    isPermitted(CLAIM_ACTIONS[name].permission ?? 'handleClaims') && (
      <AppButton
        variant="outline"
        label={t(`actions.${name}.button`)}
        disabled={!isOnline}
        onPress={() => setDialog({name, claim})}
        {...props}
      />
    );
  const details = {
    itemName: claim.itemName,
    isCovered: joinDetails(
      t(claim.isCovered ? 'common:yes' : 'common:no'),
      claim.coverReason,
    ),
    warrantyEnd: formatDate(claim.warrantyEnd),
    storageNote: isOpen ? claim.storageNote : null,
    trackingNo: joinDetails(claim.carrier, claim.trackingNo),
    closedAt: claim.closedAt && formatTimestamp(claim.closedAt),
  };
  const notes = [
    [t('fault'), claim.note],
    [t('common:fields.resolution'), claim.resolution],
  ].filter(([, text]) => text);

  return (
    <RecordPage
      title={claim.number}
      subtitle={t('claim')}
      notices={<ClaimNotices claim={claim} />}
      subject={buildCustomerLink(claim)}
      caption={t('takenInAt', {time: formatTimestamp(claim.createdAt)})}
      badge={<StatusBadge status={claim.status} />}
      details={Object.entries(details).map(([field, value]) => (
        <KeyValueRow
          key={field}
          label={t(`common:fields.${field}`)}
          value={value}
        />
      ))}
      links={<ClaimLinks claim={claim} />}
      secondaryActions={
        <RecordActions url={CLAIMS_URL} record={claim} name={claim.number}>
          {!claim.loanUnitId &&
            renderButton('lend', {isCompact: true, icon: 'handshake-outline'})}
          {renderButton('credit', {isCompact: true, icon: 'cash-refund'})}
          {renderButton('cover', {
            isCompact: true,
            icon: 'shield-edit-outline',
          })}
          {renderButton('cancel', {
            isCompact: true,
            icon: 'cancel',
            variant: 'danger',
          })}
        </RecordActions>
      }
      actions={
        isOpen &&
        isPermitted('handleClaims') && (
          <>
            {renderButton('replace')}
            <AppButton
              label={t('repair.button')}
              disabled={!isOnline}
              onPress={() => navigation.navigate('ClaimRepair', {id: claim.id})}
            />
          </>
        )
      }
      sections={
        <>
          {notes.map(([title, text]) => (
            <Card key={title} title={title}>
              <AppText selectable>{text}</AppText>
            </Card>
          ))}
          {claim.lines.length > 0 && (
            <RecordTable
              title={t('lines')}
              records={claim.lines}
              columns={[
                ...LINE_ITEM_COLUMNS,
                {name: 'lotOrSerial', width: 140},
                {name: 'qty', type: 'number'},
                createUnitColumn(),
              ]}
              getRoute={getItemRoute}
            />
          )}
          {dialog && (
            <ClaimActionDialog {...dialog} onClose={() => setDialog(null)} />
          )}
        </>
      }
    />
  );
}

export default createRecordScreen(
  {titleKey: 'warranties:claim', url: CLAIMS_URL, keepOffline: true},
  claim => <ClaimDetail claim={claim} />,
);
