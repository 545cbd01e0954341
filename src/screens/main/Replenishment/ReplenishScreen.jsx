import {
  isDestinationScan,
  listDraftMoves,
  replenishTask,
} from '@aisleworks/domain/features/replenishment/replenishTask.js';
import {findLineByKey} from '@aisleworks/domain/scanning/draft.js';
import {useTranslation} from 'react-i18next';
import ScanTaskScreen from '../../../components/scan/ScanTaskScreen.jsx';
import useMoveTask from '../../../hooks/scan/useMoveTask.js';
import useSession from '../../../hooks/session/useSession.js';
import MoveCard from './MoveCard.jsx';

export default function ReplenishScreen({navigation}) {
  const {t} = useTranslation('replenishment');
  const {isPermitted} = useSession();
  const scan = useMoveTask(replenishTask, {
    name: 'replenish',
    getSuccessMessage: (scannedDraft, outcome) =>
      isDestinationScan(scannedDraft, outcome) &&
      t('confirmed', {code: outcome.bin.code}),
  });
  const {state, draft} = scan.context;
  const [currentMove] = listDraftMoves(scan.context);

  function getPrompt({itemId, fromBinId, toBinId}) {
    const binId = draft.lines.length > 0 ? toBinId : fromBinId;
    return binId === draft.binId
      ? t('scanItem', {sku: state.get('items', itemId).sku})
      : t('scanBin', {code: state.get('bins', binId)?.code});
  }

  function pressMove(move, context, lineKey) {
    const line = findLineByKey(context.draft.lines, lineKey);
    if (context.draft.lines.length === 0) {
      scan.changeDraft(
        () => ({...context.draft, prompt: null, selectedMoveKey: move.key}),
        null,
      );
    }
    return line && {item: context.state.get('items', move.itemId), line};
  }

  return (
    <ScanTaskScreen
      hasTallRows
      scan={scan}
      title={t('title')}
      prompt={currentMove ? getPrompt(currentMove) : t('nothingToScan')}
      listKey={draft.selectedMoveKey}
      listRows={listDraftMoves}
      renderRow={(move, pressRow) => (
        <MoveCard
          move={move}
          state={state}
          isCurrent={move.key === currentMove?.key}
          lines={draft.lines}
          onPress={pressRow}
        />
      )}
      onRowPress={pressMove}
      empty={{
        icon: 'forklift',
        title: t('empty'),
        message: t('emptyHint'),
        action: isPermitted('manage') && {
          label: t('pickFaces.title'),
          onPress: () => navigation.navigate('PickFaces'),
        },
      }}
    />
  );
}
