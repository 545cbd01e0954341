import {
  calculateTotals,
  getLinePricing,
} from '@aisleworks/domain/sales/totals.js';
import Card from '../../../components/Card.jsx';
import useMoneyFormatter from '../../../hooks/useMoneyFormatter.js';
import {formatQty, joinDetails} from '../../../utils/format.js';

export default function LineCard({line, children}) {
  const formatAmount = useMoneyFormatter();
  const {qty, unitPrice} = getLinePricing(line);
  return (
    <Card
      title={line.itemName}
      subtitle={joinDetails(
        line.sku,
        `${formatQty(qty)} ${line.uom} × ${formatAmount(unitPrice)}`,
      )}
      trailing={formatAmount(calculateTotals({lines: [line]}).total)}>
      {children}
    </Card>
  );
}
