import {
  blindCountTask,
  buildBlindCount,
  listBlindRows,
  prepareRecount,
} from '@aisleworks/domain/features/counts/blindCountTask.js';
import {listCountRoute} from '@aisleworks/domain/features/counts/dueBins.js';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import Notice from '../../../components/base/Notice.jsx';
import ScanTaskScreen from '../../../components/scan/ScanTaskScreen.jsx';
import useScanTask from '../../../hooks/scan/useScanTask.js';
import useConfirm from '../../../hooks/session/useConfirm.js';
import useCountProps from '../Inventory/useCountProps.js';
import DueBinCard from './DueBinCard.jsx';

const listRows = context =>
  context.draft.binId
    ? listBlindRows(context)
    : listCountRoute(context.state, context.today);

/** Lists the due bins until one is scanned, and then counts it. */
export default function CountsDueScreen() {
  const {t} = useTranslation('counts');
  const scan = useScanTask(blindCountTask, {name: 'blindCount'});
  const requestConfirmation = useConfirm();
  const {state, draft} = scan.context;
  const rows = listRows(scan.context);
  const isRecount = Boolean(draft.recountRows);

  async function finishCount() {
    const context = scan.getContext();
    const missingCount = listBlindRows(context).filter(row => !row.line).length;
    const question = {
      title: t('due.missingTitle', {count: missingCount}),
      message: t('due.missingMessage'),
      confirmLabel: t('due.missingConfirm'),
      isDestructive: true,
    };
    if (missingCount > 0 && !(await requestConfirmation(question))) {
      return;
    }
    const recountDraft = prepareRecount(context);
    if (recountDraft) {
      scan.changeDraft(() => recountDraft, null);
    } else {
      scan.confirmDraft(
        buildBlindCount(context),
        t('inventory:Count.confirmed'),
      );
    }
  }

  const countProps = useCountProps(scan, {
    getValues: ({line}) => [[t('inventory:Count.counted'), line?.qty ?? '–']],
    footer: (
      <AppButton
        label={t(rows.length > 0 ? 'inventory:Count.confirm' : 'due.isEmpty')}
        onPress={finishCount}
      />
    ),
  });
  const routeProps = {
    subtitle: rows.length > 0 && t('due.binCount', {count: rows.length}),
    prompt: rows[0]?.bin
      ? t('due.scanBin', {code: rows[0].bin.code})
      : t('inventory:scanBin'),
    hasTallRows: false,
    renderRow: (row, onPress) => (
      <DueBinCard
        row={row}
        state={state}
        isNext={row === rows[0]}
        onPress={onPress}
      />
    ),
    empty: {
      icon: 'clipboard-check-outline',
      title: t('due.empty'),
      message: t('due.emptyHint'),
    },
  };

  function pressRow(row) {
    if (!row.bin) {
      return countProps.onRowPress(row);
    }
    scan.applyResolution({kind: 'bin', bin: row.bin});
    return null;
  }

  return (
    <ScanTaskScreen
      {...countProps}
      title={t('due.title')}
      listRows={listRows}
      onRowPress={pressRow}
      empty={{
        icon: 'barcode-scan',
        title: t('due.blindTitle', {code: countProps.subtitle}),
        message: t('due.blindHint'),
      }}
      renderHeader={() =>
        isRecount && (
          <Notice
            tone="warning"
            title={t('due.recountTitle')}
            message={t('due.recountMessage')}
          />
        )
      }
      {...(!draft.binId && routeProps)}
    />
  );
}
