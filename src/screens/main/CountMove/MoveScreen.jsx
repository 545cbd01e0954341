import {MAX_LINE_COUNT} from '@aisleworks/domain/limits.js';
import {
  moveTask,
  suggestDestinationBins,
} from '@aisleworks/domain/tasks/binTasks.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/AppButton.jsx';
import Card from '../../../components/Card.jsx';
import BinChoiceDialog from '../../../components/scan/BinChoiceDialog.jsx';
import useScanTask from '../../../hooks/useScanTask.js';
import {describeUnitCount} from '../../../utils/describeStock.js';
import {joinDetails} from '../../../utils/format.js';
import BinTaskScreen from './BinTaskScreen.jsx';

const MAX_SUGGESTION_COUNT = 2;

function addAllStock({state, draft}) {
  const lines = state
    .find('balances', 'binId', draft.binId)
    .slice(0, MAX_LINE_COUNT)
    .map(({itemId, lotOrSerial, binId, qty}) => ({
      itemId,
      lotOrSerial,
      fromBinId: binId,
      qty,
    }));
  return {...draft, lines, prompt: null};
}

function DestinationCard({scan, destination}) {
  const {t} = useTranslation('countMove');
  const [isChoosing, setIsChoosing] = useState(false);
  const suggestions = destination
    ? []
    : suggestDestinationBins(scan.context).slice(0, MAX_SUGGESTION_COUNT);
  const chooseBin = bin => scan.applyResolution({kind: 'bin', bin});
  return (
    <Card
      title={
        destination
          ? t('Move.destination', {code: destination.code})
          : t('Move.whereTo')
      }
      subtitle={suggestions.length > 0 && t('Move.suggestions')}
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

export default function MoveScreen({route}) {
  const {t} = useTranslation('countMove');
  const scan = useScanTask(moveTask, {name: 'move'});
  const {state, draft} = scan.context;
  const hasLines = draft.lines.length > 0;
  const destination = hasLines && state.get('bins', draft.toBinId);

  return (
    <BinTaskScreen
      screenName="Move"
      scan={scan}
      initialBinId={route.params?.binId}
      prompt={hasLines ? t('Move.scanDestination') : undefined}
      getValues={row => [
        [t('inBin'), row.binQty],
        [t('Move.qty'), row.line?.qty ?? 0],
      ]}
      header={
        hasLines ? (
          <DestinationCard scan={scan} destination={destination} />
        ) : (
          state.find('balances', 'binId', draft.binId).length > 0 && (
            <AppButton
              isCompact
              variant="outline"
              icon="check-all"
              label={t('Move.all')}
              onPress={() => scan.changeDraft(addAllStock)}
            />
          )
        )
      }
      footer={
        <AppButton
          label={joinDetails(
            t('Move.confirm'),
            hasLines && describeUnitCount(draft.lines),
          )}
          disabled={!destination}
          onPress={() =>
            scan.confirmDraft({}, t('Move.confirmed', {code: destination.code}))
          }
        />
      }
    />
  );
}
