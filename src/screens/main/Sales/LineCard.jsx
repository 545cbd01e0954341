import {formatLineQty} from '@aisleworks/domain/common/packs.js';
import {
  getLineAmount,
  getLinePricing,
} from '@aisleworks/domain/features/sales/totals.js';
import {useNavigation} from '@react-navigation/native';
import Card from '../../../components/base/Card.jsx';
import {getItemRoute} from '../../../components/pages/itemRoutes.js';
import useMoneyFormatter, {
  usePriceFormatter,
} from '../../../hooks/session/useMoneyFormatter.js';
import {
  describeLineDiscount,
  describeLinePrice,
} from '../../../utils/describePrices.js';
import {joinDetails} from '../../../utils/format.js';

export default function LineCard({line, children}) {
  const navigation = useNavigation();
  const formatAmount = useMoneyFormatter();
  const formatPrice = usePriceFormatter();
  const {qty} = getLinePricing(line);
  return (
    <Card
      title={line.itemName}
      subtitle={joinDetails(
        line.sku,
        `${formatLineQty(qty, line)} × ${describeLinePrice(line, formatPrice)}`,
        describeLineDiscount(line, formatPrice),
      )}
      trailing={formatAmount(getLineAmount(line))}
      onPress={line.itemId && (() => navigation.push(...getItemRoute(line)))}>
      {children}
    </Card>
  );
}
