import {
  calculateTotals,
  getLinePricing,
} from '@aisleworks/domain/features/sales/totals.js';
import {useTranslation} from 'react-i18next';
import {
  getItemRoute,
  LINE_ITEM_COLUMNS,
} from '../../../components/pages/itemColumns.js';
import PageLines from '../../../components/pages/PageLines.jsx';
import useMoneyFormatter, {
  usePriceFormatter,
} from '../../../hooks/session/useMoneyFormatter.js';
import {formatQty} from '../../../utils/format.js';
import LineCard from './LineCard.jsx';

/** The PageLines of an opportunity, a quote or a sales order. `extraColumns` follow the quantity. */
export default function PricedLines({extraColumns = [], ...linesProps}) {
  const {t} = useTranslation();
  const formatAmount = useMoneyFormatter();
  const formatPrice = usePriceFormatter();
  return (
    <PageLines
      title={t('lines.title')}
      columns={[
        ...LINE_ITEM_COLUMNS,
        {
          name: 'qty',
          type: 'number',
          width: 100,
          render: line => `${formatQty(getLinePricing(line).qty)} ${line.uom}`,
        },
        ...extraColumns,
        {
          name: 'unitPrice',
          type: 'price',
          render: line => formatPrice(getLinePricing(line).unitPrice),
        },
        {
          name: 'amount',
          type: 'money',
          width: 130,
          render: line => formatAmount(calculateTotals({lines: [line]}).total),
        },
      ]}
      getKey={(line, index) => line.id ?? index}
      getRoute={getItemRoute}
      renderRecord={line => <LineCard line={line} />}
      {...linesProps}
    />
  );
}
