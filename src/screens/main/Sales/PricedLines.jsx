import {formatLineQty} from '@aisleworks/domain/common/packs.js';
import {
  getLineAmount,
  getLinePricing,
} from '@aisleworks/domain/features/sales/totals.js';
import {useTranslation} from 'react-i18next';
import {LINE_ITEM_COLUMNS} from '../../../components/pages/itemColumns.js';
import {getItemRoute} from '../../../components/pages/itemRoutes.js';
import PageLines from '../../../components/pages/PageLines.jsx';
import useMoneyFormatter, {
  usePriceFormatter,
} from '../../../hooks/session/useMoneyFormatter.js';
import {
  describeLineDiscount,
  describeLinePrice,
} from '../../../utils/describePrices.js';
import LineCard from './LineCard.jsx';

/** The PageLines of an opportunity, a quote or a sales order. `extraColumns` follow the quantity. */
export default function PricedLines({
  qtyLabel,
  extraColumns = [],
  ...linesProps
}) {
  const {t} = useTranslation();
  const formatAmount = useMoneyFormatter();
  const formatPrice = usePriceFormatter();
  const hasPacks = linesProps.records.some(line => line.packQty);
  return (
    <PageLines
      title={t('lines.title')}
      columns={[
        ...LINE_ITEM_COLUMNS,
        {
          name: 'qty',
          label: qtyLabel,
          type: 'number',
          width: hasPacks ? 150 : 100,
          render: line => formatLineQty(getLinePricing(line).qty, line),
        },
        ...extraColumns,
        linesProps.records.some(line => line.lineDiscountPct) && {
          name: 'lineDiscountPct',
          label: t('pricing:discount'),
          type: 'number',
          width: 140,
          render: line => describeLineDiscount(line, formatPrice),
        },
        {
          name: 'unitPrice',
          type: 'price',
          ...(hasPacks && {width: 140}),
          render: line => describeLinePrice(line, formatPrice),
        },
        {
          name: 'amount',
          type: 'money',
          width: 130,
          render: line => formatAmount(getLineAmount(line)),
        },
      ]}
      getKey={(line, index) => line.id ?? index}
      getRoute={line => line.itemId && getItemRoute(line)}
      renderRecord={line => <LineCard line={line} />}
      {...linesProps}
    />
  );
}
