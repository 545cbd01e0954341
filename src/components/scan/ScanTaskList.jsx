import {memo, useDeferredValue} from 'react';
import useStableCallback from '../../hooks/session/useStableCallback.js';
import ButtonRow from '../base/ButtonRow.jsx';
import ClearDraftButton from './ClearDraftButton.jsx';
import OpenPalletNotice from './OpenPalletNotice.jsx';
import ScanList from './ScanList.jsx';

function DraftList({
  scan,
  listRows,
  renderRow,
  onRowPress,
  renderHeader,
  listFooter,
  actions,
  onCleared,
  listKey,
  ...listProps
}) {
  const rows = listRows(scan.context);
  const pressRow = useStableCallback((rowKey, partKey) => {
    const context = scan.getContext();
    const row = listRows(context).find(({key}) => key === rowKey);
    scan.setEditor((row && onRowPress(row, context, partKey)) || null);
  });

  function clearDraft() {
    scan.clearDraft();
    onCleared?.();
  }

  return (
    <ScanList
      key={listKey}
      {...listProps}
      rows={rows}
      outcome={scan.outcome}
      renderRow={row => renderRow(row, pressRow)}
      header={
        scan.task.fillsPallets && scan.draft.palletCode ? (
          <>
            <OpenPalletNotice scan={scan} />
            {renderHeader?.(rows)}
          </>
        ) : (
          renderHeader?.(rows)
        )
      }
      footer={
        <>
          {listFooter}
          <ButtonRow>
            {actions}
            <ClearDraftButton
              draft={scan.hasDraft && scan.draft}
              onClear={clearDraft}
            />
          </ButtonRow>
        </>
      }
    />
  );
}

const MemoizedDraftList = memo(DraftList);

/** Rows read records from the context, so they may lag behind `scan` only while those are unchanged. */
function canDeferRows(scan, previousScan) {
  return (
    scan.outcome &&
    scan.outcome !== previousScan.outcome &&
    scan.outcome.kind !== 'edited' &&
    scan.context.state === previousScan.context.state
  );
}

/** The list of a ScanTaskScreen. After a scan it renders in the background, so that it does not delay the feedback. */
export default function ScanTaskList(props) {
  const deferredProps = useDeferredValue(props);
  return (
    <MemoizedDraftList
      {...(canDeferRows(props.scan, deferredProps.scan)
        ? deferredProps
        : props)}
    />
  );
}
