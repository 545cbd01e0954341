import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import useLayout from '../../hooks/session/useLayout.js';
import useStableCallback from '../../hooks/session/useStableCallback.js';
import ButtonRow from '../base/ButtonRow.jsx';
import Card from '../base/Card.jsx';
import EmptyState from '../base/EmptyState.jsx';
import Screen from '../layout/Screen.jsx';
import ClearDraftButton from './ClearDraftButton.jsx';
import DraftQuantityDialog from './DraftQuantityDialog.jsx';
import OpenPalletNotice from './OpenPalletNotice.jsx';
import ScanList from './ScanList.jsx';
import ScanPanel from './ScanPanel.jsx';

/**
 * The screen of every `useScanTask`.
 * - `listRows(context)` returns rows with a `key`, and `renderRow(row, pressRow)` draws one.
 * - A row reports a press as `pressRow(rowKey, partKey)`. `onRowPress(row, context, partKey)` then
 *   receives that row of the current draft, and is not called when the row is gone. The quantity dialog
 *   opens with the props that it returns.
 * - `renderHeader(rows)` precedes the rows; `listFooter` and the buttons in `actions` follow them.
 *   The buttons in `footer` are pinned.
 */
export default function ScanTaskScreen({
  scan,
  title,
  subtitle,
  prompt,
  getDetail,
  toolbar,
  listRows,
  renderRow,
  onRowPress,
  renderHeader,
  listFooter,
  actions,
  onCleared,
  footer,
  listKey,
  children,
  ...listProps
}) {
  const {t} = useTranslation('scan');
  const {isWide} = useLayout();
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

  const scanPanel = toolbar || (
    <ScanPanel scan={scan} prompt={prompt} getDetail={getDetail} />
  );
  return (
    <Screen
      hasList
      worksOffline
      title={title}
      subtitle={subtitle}
      toolbar={!isWide && scanPanel}
      aside={
        isWide && (
          <Card style={styles.aside}>
            {scanPanel}
            {!toolbar && !scan.outcome && (
              <EmptyState icon="barcode" message={t('outcomeHint')} />
            )}
          </Card>
        )
      }
      footer={footer}>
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
      {scan.editor && (
        <DraftQuantityDialog
          scan={scan}
          onClose={() => scan.setEditor(null)}
          {...scan.editor}
        />
      )}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({aside: {flexGrow: 1}});
