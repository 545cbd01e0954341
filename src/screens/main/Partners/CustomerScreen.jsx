import {getAddressLines} from '@aisleworks/domain/common/address.js';
import {addDays} from '@aisleworks/domain/common/dates.js';
import {
  SALES_ORDER_STATUSES,
  UNSHIPPED_STATUSES,
} from '@aisleworks/domain/features/sales/salesOrders.js';
import {without} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from '../../../components/base/AppText.jsx';
import Card from '../../../components/base/Card.jsx';
import StatusBadge from '../../../components/base/StatusBadge.jsx';
import Columns from '../../../components/layout/Columns.jsx';
import ModuleSlot from '../../../components/layout/ModuleSlot.jsx';
import RelatedTable from '../../../components/pages/RelatedTable.jsx';
import {createRecordScreen} from '../../../components/records/createRecordScreen.jsx';
import OrderAgainButton from '../../../components/records/OrderAgainButton.jsx';
import useListTotals from '../../../hooks/records/useListTotals.js';
import useMoneyFormatter from '../../../hooks/session/useMoneyFormatter.js';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {joinDetails} from '../../../utils/format.js';
import {colors} from '../../../utils/theme.js';
import CustomerSalesSections from './CustomerSalesSections.jsx';
import PartnerPage from './PartnerPage.jsx';

/** A card of `entries`, each `[heading, text]`. Unlike table cells, they wrap and can be copied. */
function EntryCard({title, entries, emptyMessage}) {
  return (
    <Card title={title}>
      {entries.map(([heading, text], index) => (
        <View key={index}>
          <AppText variant="label">{heading}</AppText>
          <AppText selectable>{text}</AppText>
        </View>
      ))}
      {entries.length === 0 && (
        <AppText color={colors.muted}>{emptyMessage}</AppText>
      )}
    </Card>
  );
}

function UnitsOutTable({customerId}) {
  const {t} = useTranslation('partners');
  return (
    <RelatedTable
      title={t('customer.unitsOut')}
      url="/rental-units"
      params={{customerId, state: 'rented,loaned'}}
      screen="RentalUnit"
      columns={[
        {name: 'serial', type: 'code'},
        {name: 'itemName', width: 220},
        {name: 'dueDate', type: 'date'},
        {
          name: 'state',
          width: 110,
          render: ({state, overdue}) => (
            <StatusBadge status={overdue ? 'overdue' : state} />
          ),
        },
      ]}
      emptyMessage={t('customer.noUnits')}
    />
  );
}

function CustomerPage({customer}) {
  const {t} = useTranslation('partners');
  const {isPermitted} = useSession();
  const {today} = useWarehouse();
  const formatAmount = useMoneyFormatter();
  const {id: customerId, shipToAddresses, contacts} = customer;
  const canViewSales = isPermitted('viewSales');
  const ordersUrl = canViewSales && '/sales-orders';
  const unshipped = useListTotals(ordersUrl, {
    customerId,
    status: UNSHIPPED_STATUSES.join(),
  });
  const shipped = useListTotals(ordersUrl, {
    customerId,
    shippedFrom: addDays(today, -364),
  });
  const {firstRecord: lastOrder} = useListTotals(ordersUrl, {
    customerId,
    status: without(SALES_ORDER_STATUSES, 'cancelled').join(),
  });
  const formatTotal = ({total}) =>
    total === undefined ? '–' : formatAmount(total);
  return (
    <PartnerPage
      partner={customer}
      subtitle={t('common:fields.customerName')}
      url="/customers"
      formScreen="CustomerForm"
      mainAction={
        lastOrder && (
          <OrderAgainButton orderId={lastOrder.backorderOfId ?? lastOrder.id} />
        )
      }
      figures={
        canViewSales && [
          [t('customer.toShip'), unshipped.count ?? '–'],
          [t('customer.toShipValue'), formatTotal(unshipped)],
          [t('customer.shipped'), formatTotal(shipped)],
        ]
      }
      sections={
        <>
          <Columns>
            <EntryCard
              title={t('common:fields.contacts')}
              entries={contacts.map(({name, jobTitle, email, phone}) => [
                joinDetails(name, jobTitle),
                joinDetails(email, phone),
              ])}
              emptyMessage={t('contacts.empty')}
            />
            <EntryCard
              title={t('common:fields.shipToAddresses')}
              entries={shipToAddresses.map(({label, address}) => [
                label,
                getAddressLines(address).join(', '),
              ])}
              emptyMessage={t('shipTo.empty')}
            />
          </Columns>
          {canViewSales && <CustomerSalesSections customerId={customerId} />}
          <ModuleSlot name="customerSections" customerId={customerId} />
          {isPermitted('viewRentals') && (
            <UnitsOutTable customerId={customerId} />
          )}
        </>
      }
    />
  );
}

export default createRecordScreen(
  {titleKey: 'fields.customerName', url: '/customers', keepOffline: true},
  customer => <CustomerPage customer={customer} />,
);
