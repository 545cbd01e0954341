import {useTranslation} from 'react-i18next';
import Badge from '../../../components/base/Badge.jsx';
import Card from '../../../components/base/Card.jsx';
import {describeLastCount} from '../../../utils/describeLastCount.js';
import {joinDetails} from '../../../utils/format.js';

/** A row of `listCountRoute`. It names no stock, because the count is blind. */
export default function DueBinCard({row, state, isNext, onPress}) {
  const {t} = useTranslation('counts');
  const cause = t(`due.causes.${row.cause}`, {
    countClass: row.countClass,
    name: row.programme?.name,
  });
  return (
    <Card
      title={row.bin.code}
      subtitle={joinDetails(
        !row.isUrgent && cause,
        describeLastCount(state, row.key),
      )}
      trailing={
        row.isUrgent && (
          <Badge tone="warning" icon="alert-outline" label={cause} />
        )
      }
      isHighlighted={isNext}
      onPress={() => onPress(row.key)}
    />
  );
}
