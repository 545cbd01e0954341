import {hasStorageBins} from '@aisleworks/domain/features/company/featureUsage.js';
import {
  listPutAwayRows,
  putAwayTask,
} from '@aisleworks/domain/features/putAway/putAwayTask.js';
import {findLineByKey} from '@aisleworks/domain/scanning/draft.js';
import {resolvePallet} from '@aisleworks/domain/scanning/resolveScan.js';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import Notice from '../../../components/base/Notice.jsx';
import BinChoiceDialog from '../../../components/scan/BinChoiceDialog.jsx';
import ScanTaskScreen from '../../../components/scan/ScanTaskScreen.jsx';
import useMoveTask from '../../../hooks/scan/useMoveTask.js';
import useRouteBuilder from '../../../hooks/session/useRouteBuilder.js';
import PutAwayCard from './PutAwayCard.jsx';

function NoBinsNotice() {
  const {t} = useTranslation('inventory');
  const navigation = useNavigation();
  const route = useRouteBuilder()('Bins');
  return (
    <Notice
      tone="info"
      title={t('PutAway.noBins')}
      message={t('PutAway.noBinsHint')}
      action={
        route && {
          label: t('home:setup.bins.title'),
          onPress: () => navigation.navigate(...route),
        }
      }
    />
  );
}

export default function PutAwayScreen() {
  const {t} = useTranslation('inventory');
  const [isChoosingBin, setIsChoosingBin] = useState(false);
  const scan = useMoveTask(putAwayTask, {
    name: 'putAway',
    getSuccessMessage: (draft, {bin}) =>
      bin && t('PutAway.confirmed', {code: bin.code}),
  });
  const [firstMove] = listPutAwayRows(scan.context);
  const isCarrying = Boolean(firstMove?.isScanned);
  const suggestedBin =
    isCarrying && scan.context.state.get('bins', firstMove.toBinId);
  const chooseBin = bin => scan.applyResolution({kind: 'bin', bin});

  /** Pressing a move stands for scanning it. */
  function pressMove(
    {itemId, lotOrSerial, palletCode},
    {state, draft},
    lineKey,
  ) {
    const item = state.get('items', itemId);
    const line = findLineByKey(draft.lines, lineKey);
    if (!line) {
      scan.applyResolution(
        palletCode
          ? resolvePallet(state, palletCode)
          : {kind: 'item', item, lotOrSerial, qty: 1},
      );
    }
    return line && {item, line};
  }

  return (
    <ScanTaskScreen
      hasTallRows
      scan={scan}
      title={t('PutAway.title')}
      prompt={
        suggestedBin
          ? t('PutAway.scanBin', {code: suggestedBin.code})
          : t(isCarrying ? 'PutAway.scanAnyBin' : 'PutAway.scanGoods')
      }
      renderHeader={
        hasStorageBins(scan.context.state) ? undefined : () => <NoBinsNotice />
      }
      listRows={listPutAwayRows}
      renderRow={(move, pressRow) => (
        <PutAwayCard move={move} onPress={pressRow} />
      )}
      onRowPress={pressMove}
      empty={{
        icon: 'dolly',
        title: t('PutAway.empty'),
        message: t('PutAway.emptyHint'),
      }}
      footer={
        isCarrying && (
          <>
            <AppButton
              variant="outline"
              label={t('scan:chooseBin')}
              onPress={() => setIsChoosingBin(true)}
            />
            {suggestedBin && (
              <AppButton
                label={t('PutAway.confirm', {code: suggestedBin.code})}
                onPress={() => chooseBin(suggestedBin)}
              />
            )}
          </>
        )
      }>
      {isChoosingBin && (
        <BinChoiceDialog
          onChoose={chooseBin}
          onClose={() => setIsChoosingBin(false)}
        />
      )}
    </ScanTaskScreen>
  );
}
