import {getAddressLines} from '@aisleworks/domain/common/address.js';
import {useTranslation} from 'react-i18next';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import StatusBadge from '../../../components/base/StatusBadge.jsx';
import RecordPage from '../../../components/pages/RecordPage.jsx';
import EditButton from '../../../components/records/EditButton.jsx';
import RecordActions from '../../../components/records/RecordActions.jsx';
import {describePaymentTerms} from '../../../utils/describePrices.js';

/** The RecordPage of a customer or a supplier. `mainAction` follows the Edit button, and `otherActions` precede Change history. */
export default function PartnerPage({
  partner,
  url,
  formScreen,
  mainAction,
  otherActions,
  ...pageProps
}) {
  const {t} = useTranslation();
  const {id, name} = partner;
  return (
    <RecordPage
      title={name}
      subject={{value: name}}
      badge={partner.deleted && <StatusBadge status="deleted" />}
      details={
        <>
          <KeyValueRow
            label={t('fields.address')}
            value={getAddressLines(partner.address).join('\n')}
          />
          {['email', 'phone', 'externalId', 'priceListName'].map(field => (
            <KeyValueRow
              key={field}
              label={t(`fields.${field}`)}
              value={partner[field]}
            />
          ))}
          <KeyValueRow
            label={t('fields.taxCodeName')}
            value={
              partner.isTaxExempt
                ? t('fields.isTaxExempt')
                : partner.taxCodeName
            }
          />
          <KeyValueRow
            label={t('pricing:paymentTerms')}
            value={describePaymentTerms(partner)}
          />
        </>
      }
      secondaryActions={
        <RecordActions url={url} record={partner} name={name}>
          {!partner.deleted && otherActions}
        </RecordActions>
      }
      actions={
        <>
          <EditButton screen={formScreen} id={id} />
          {!partner.deleted && mainAction}
        </>
      }
      {...pageProps}
    />
  );
}
