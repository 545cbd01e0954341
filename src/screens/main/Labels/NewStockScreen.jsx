import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Card from '../../../components/base/Card.jsx';
import CardList from '../../../components/layout/CardList.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import usePagedList from '../../../hooks/records/usePagedList.js';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {describeTransaction} from '../../../utils/describeStock.js';
import {formatTimestamp, joinDetails} from '../../../utils/format.js';
import LineLabelsButton from './LineLabelsButton.jsx';

export default function NewStockScreen({route}) {
  const {t} = useTranslation('labels');
  const {state, warehouse} = useWarehouse();
  const {isPermitted} = useSession();
  const workOrderId = route.params?.workOrderId;
  const orderId = isPermitted('audit') ? route.params?.orderId : undefined;
  const orderReceipts = usePagedList(orderId && '/stock-txns', {
    params: {type: 'receipt', refId: orderId},
  });
  const deviceTransactions = useSelector(
    reduxState => reduxState.printJobs.newStock,
  ).filter(
    ({warehouseId, refId, lines}) =>
      warehouseId === warehouse.id &&
      lines.length > 0 &&
      (!workOrderId || refId === workOrderId),
  );

  function renderTransaction(transaction) {
    const {refNumber, createdAt, userName, lines} = transaction;
    return (
      <Card
        title={describeTransaction(state, transaction).title}
        subtitle={joinDetails(refNumber, formatTimestamp(createdAt), userName)}
        actions={<LineLabelsButton lines={lines} />}
      />
    );
  }

  return (
    <Screen
      hasList
      worksOffline={!orderId}
      title={t(orderId ? 'newStock.receiptLabels' : 'newStock.title')}>
      <CardList
        {...(orderId ? {query: orderReceipts} : {records: deviceTransactions})}
        renderRecord={renderTransaction}
        empty={{
          icon: 'label-multiple-outline',
          title: t(orderId ? 'newStock.emptyOrder' : 'newStock.empty'),
          message: !orderId && t('newStock.emptyMessage'),
        }}
      />
    </Screen>
  );
}
