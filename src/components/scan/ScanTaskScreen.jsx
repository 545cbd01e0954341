import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import useLayout from '../../hooks/session/useLayout.js';
import Card from '../base/Card.jsx';
import EmptyState from '../base/EmptyState.jsx';
import Screen from '../layout/Screen.jsx';
import DraftQuantityDialog from './DraftQuantityDialog.jsx';
import ScanPanel from './ScanPanel.jsx';
import ScanTaskList from './ScanTaskList.jsx';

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
  footer,
  children,
  ...listProps
}) {
  const {t} = useTranslation('scan');
  const {isWide} = useLayout();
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
      <ScanTaskList scan={scan} {...listProps} />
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
