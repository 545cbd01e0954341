import {listMoveRows} from '@aisleworks/domain/features/inventory/binRows.js';
import {
  isPalletMove,
  moveTask,
  selectAllBinStock,
  suggestDestinationBins,
} from '@aisleworks/domain/features/inventory/moveTask.js';
import {listUnassignedLines} from '@aisleworks/domain/scanning/destinationBins.js';
import {uniq} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import Card from '../../../components/base/Card.jsx';
import BinChoiceDialog from '../../../components/scan/BinChoiceDialog.jsx';
import ConfirmDraftButton from '../../../components/scan/ConfirmDraftButton.jsx';
import ScanTaskScreen from '../../../components/scan/ScanTaskScreen.jsx';
import useMoveTask from '../../../hooks/scan/useMoveTask.js';
import {describeLineBin} from '../../../utils/describeLineBin.js';
import {describePallet} from '../../../utils/describeStock.js';
import {joinDetails} from '../../../utils/format.js';
import useBinTaskProps from './useBinTaskProps.jsx';

const MAX_SUGGESTION_COUNT = 2;

/** Returns the codes of the bins that the draft's lines go to, or '' before the first destination. */
function describeDestinations({state, draft}) {
  return uniq(draft.lines.map(line => line.toBinId ?? draft.toBinId))
    .flatMap(binId => state.get('bins', binId)?.code ?? [])
    .join(', ');
}

function DestinationCard({scan, destination}) {
  const {t} = useTranslation('inventory');
  const [isChoosing, setIsChoosing] = useState(false);
  const suggestions = destination
    ? []
    : suggestDestinationBins(scan.context).slice(0, MAX_SUGGESTION_COUNT);
  const chooseBin = bin => scan.applyResolution({kind: 'bin', bin});
  return (
    <Card
      title={
        destination
          ? t('Move.destination', {code: destination})
          : t('Move.whereTo')
      }
      subtitle={
        destination
          ? listUnassignedLines(scan.draft).length > 0 && t('Move.nextBin')
          : suggestions.length > 0 && t('Move.suggestions')
      }
      actions={
        <>
          {suggestions.map(bin => (
            <AppButton
              key={bin.id}
              isCompact
              variant="outline"
              label={bin.code}
              onPress={() => chooseBin(bin)}
            />
          ))}
          <AppButton
            isCompact
            variant="outline"
            label={t('scan:chooseBin')}
            onPress={() => setIsChoosing(true)}
          />
        </>
      }>
      {isChoosing && (
        <BinChoiceDialog
          onChoose={chooseBin}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Card>
  );
}

export default function MoveScreen() {
  const {t} = useTranslation('inventory');
  const scan = useMoveTask(moveTask, {
    name: 'move',
    getSuccessMessage: (scannedDraft, {bin}) =>
      bin &&
      isPalletMove(scannedDraft) &&
      t('Move.confirmed', {code: bin.code}),
  });
  const {state, draft} = scan.context;
  const hasLines = draft.lines.length > 0;
  const destination = describeDestinations(scan.context);

  const screenProps = useBinTaskProps(scan, {
    screenName: 'Move',
    describeRow: ({line}) =>
      line?.toBinId &&
      joinDetails(
        describeLineBin(state, {toBinId: line.toBinId}),
        describePallet(line.toPalletCode),
      ),
    getValues: row => [
      [t(draft.palletCode ? 'onPallet' : 'inBin'), row.binQty],
      [t('Move.qty'), row.line?.qty ?? 0],
    ],
    footer: (
      <ConfirmDraftButton
        scan={scan}
        label={t('Move.confirm')}
        disabled={!destination}
        onPress={() =>
          scan.confirmDraft({}, t('Move.confirmed', {code: destination}))
        }
      />
    ),
  });
  return (
    <ScanTaskScreen
      {...screenProps}
      listRows={listMoveRows}
      {...(draft.palletCode && {prompt: t('Move.scanPalletDestination')})}
      {...(hasLines && {prompt: t('Move.scanDestination')})}
      renderHeader={rows =>
        hasLines ? (
          <DestinationCard scan={scan} destination={destination} />
        ) : (
          rows.length > 0 && (
            <AppButton
              isCompact
              variant="outline"
              icon="check-all"
              label={t(draft.palletCode ? 'Move.allOnPallet' : 'Move.all')}
              onPress={() => scan.changeDraft(selectAllBinStock)}
            />
          )
        )
      }
    />
  );
}
