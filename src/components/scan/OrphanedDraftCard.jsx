import {mergeLines} from '@aisleworks/domain/ledger/lines.js';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import useWarehouse from '../../hooks/session/useWarehouse.js';
import {saveDraft} from '../../redux/queue/queueSlice.js';
import {formatQty, joinDetails} from '../../utils/format.js';
import AppButton from '../base/AppButton.jsx';
import AppText from '../base/AppText.jsx';
import Card from '../base/Card.jsx';
import KeyValueRow from '../base/KeyValueRow.jsx';

const getRowKey = ({itemId, fromBinId}) => `${itemId}|${fromBinId}`;

/** Lists the goods of a `useOrphanedDrafts` entry, which were handled but are recorded nowhere. */
export default function OrphanedDraftCard({
  draft: {draftKey, taskName, lines},
}) {
  const {t} = useTranslation('scan');
  const dispatch = useDispatch();
  const {state} = useWarehouse();
  return (
    <Card
      tone="warning"
      title={t(`orphaned.${taskName}.title`)}
      actions={
        <AppButton
          isCompact
          variant="outline"
          label={t('common:done')}
          onPress={() => dispatch(saveDraft({draftKey, draft: null}))}
        />
      }>
      <AppText>{t(`orphaned.${taskName}.message`)}</AppText>
      {mergeLines(lines, getRowKey).map(line => (
        <KeyValueRow
          key={getRowKey(line)}
          label={joinDetails(
            state.get('bins', line.fromBinId)?.code,
            state.get('items', line.itemId)?.name,
          )}
          value={formatQty(line.qty)}
        />
      ))}
    </Card>
  );
}
