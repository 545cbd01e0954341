import {useTranslation} from 'react-i18next';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import useMoneyFormatter from '../../../hooks/session/useMoneyFormatter.js';
import {joinDetails} from '../../../utils/format.js';

export default function OrderTotalCard({
  number,
  partnerName,
  lineCount,
  total,
  fileTotal = total,
}) {
  const {t} = useTranslation('exchange');
  const formatAmount = useMoneyFormatter();
  const isDifferent = fileTotal !== total;
  return (
    <Card
      title={number}
      subtitle={joinDetails(
        partnerName,
        t('outcome.lineCount', {count: lineCount}),
      )}
      tone={isDifferent ? 'warning' : undefined}
      trailing={formatAmount(total)}>
      {isDifferent && (
        <KeyValueRow
          label={t('outcome.fileTotal')}
          value={formatAmount(fileTotal)}
        />
      )}
    </Card>
  );
}
