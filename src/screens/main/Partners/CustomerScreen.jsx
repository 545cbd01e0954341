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
import FormButton from '../../../components/records/FormButton.jsx';
import OrderAgainButton from '../../../components/records/OrderAgainButton.jsx';
import useListTotals from '../../../hooks/records/useListTotals.js';
import useFeatureUsage from '../../../hooks/session/useFeatureUsage.js';
import useMoneyFormatter from '../../../hooks/session/useMoneyFormatter.js';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {joinDetails} from '../../../utils/format.js';
import CustomerSalesSections from './CustomerSalesSections.jsx';
import PartnerPage from './PartnerPage.jsx';

/** A card of `entries`, each `[heading, text]`. Unlike table cells, they wrap and can be copied. */
function EntryCard({title, entries}) {
  return (
    <Card title={title}>
      {entries.map(([heading, text], index) => (
        <View key={index}>
          <AppText variant="label">{heading}</AppText>
          <AppText selectable>{text}</AppText>
        </View>
      ))}
    </Card>
  );
}

function UnitsOutTable({customerId}) {
  const {t} = useTranslation('partners');
  return (
    <RelatedTable
      isOptional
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
    />
  );
}

function CustomerPage({customer}) {
  const {t} = useTranslation('partners');
  const {isPermitted} = useSession();
  const {today} = useWarehouse();
  const isFeatureUsed = useFeatureUsage();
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
        <FormButton
          screen="SalesOrderForm"
          params={{customerId}}
          icon="plus"
          label={t('sales:order.new')}
        />
      }
      otherActions={
        <>
          <FormButton
            isCompact
            variant="outline"
            screen="QuoteForm"
            params={{customerId}}
            icon="plus"
            label={t('sales:quote.new')}
          />
          {lastOrder && (
            <OrderAgainButton
              isCompact
              variant="outline"
              orderId={lastOrder.backorderOfId ?? lastOrder.id}
            />
          )}
        </>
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
          {contacts.length + shipToAddresses.length > 0 && (
            <Columns>
              {contacts.length > 0 && (
                <EntryCard
                  title={t('common:fields.contacts')}
                  entries={contacts.map(({name, jobTitle, email, phone}) => [
                    joinDetails(name, jobTitle),
                    joinDetails(email, phone),
                  ])}
                />
              )}
              {shipToAddresses.length > 0 && (
                <EntryCard
                  title={t('common:fields.shipToAddresses')}
                  entries={shipToAddresses.map(({label, address}) => [
                    label,
                    getAddressLines(address).join(', '),
                  ])}
                />
              )}
            </Columns>
          )}
          {canViewSales && <CustomerSalesSections customerId={customerId} />}
          <ModuleSlot name="customerSections" customerId={customerId} />
          {isPermitted('viewRentals') && isFeatureUsed('rentals') && (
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
