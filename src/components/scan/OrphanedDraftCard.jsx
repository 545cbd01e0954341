import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {saveDraft} from '../../redux/queue/queueSlice.js';
import HandledGoodsCard from './HandledGoodsCard.jsx';

/** Lists the goods of a `useOrphanedDrafts` entry, which were handled but are recorded nowhere. */
export default function OrphanedDraftCard({
  draft: {draftKey, taskName, lines},
}) {
  const {t} = useTranslation('scan');
  const dispatch = useDispatch();
  return (
    <HandledGoodsCard
      title={t(`orphaned.${taskName}.title`)}
      message={t(`orphaned.${taskName}.message`)}
      lines={lines}
      action={{
        label: t('common:done'),
        onPress: () => dispatch(saveDraft({draftKey, draft: null})),
      }}
    />
  );
}
