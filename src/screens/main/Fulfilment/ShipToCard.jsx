import {getAddressLines} from '@aisleworks/domain/common/address.js';
import {uniq} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import AppText from '../../../components/base/AppText.jsx';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';

export default function ShipToCard({order, children, ...cardProps}) {
  const {t} = useTranslation();
  return (
    <Card title={t('fields.shipTo')} {...cardProps}>
      <AppText>
        {uniq([order.customerName, ...getAddressLines(order.shipTo)]).join(
          '\n',
        )}
      </AppText>
      <KeyValueRow
        label={t('fields.customerReference')}
        value={order.customerReference}
      />
      <KeyValueRow label={t('fields.note')} value={order.note} />
      {children}
    </Card>
  );
}
