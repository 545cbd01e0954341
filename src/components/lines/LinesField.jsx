import {useFormikContext} from 'formik';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import useFormField from '../../hooks/records/useFormField.js';
import useScanHandler, {
  rejectResolution,
} from '../../hooks/scan/useScanHandler.js';
import useLayout from '../../hooks/session/useLayout.js';
import useStableCallback from '../../hooks/session/useStableCallback.js';
import useWarehouse from '../../hooks/session/useWarehouse.js';
import Notice from '../base/Notice.jsx';
import ScanBar from '../scan/ScanBar.jsx';
import ScanFeedback from '../scan/ScanFeedback.jsx';
import LineCards from './LineCards.jsx';
import {LineChangeContext} from './lineContexts.js';
import LineGrid from './LineGrid.jsx';
import useLineEditor from './useLineEditor.js';

/** The `lines` of a document form, as a grid or as cards, from their `declaration` (see lineColumns.jsx). */
export default function LinesField({declaration: fullDeclaration}) {
  const {t} = useTranslation();
  const {isWide, isDense} = useLayout();
  const {state} = useWarehouse();
  const {values} = useFormikContext();
  const visibility = fullDeclaration.columns
    .map(({statuses, isVisible}) =>
      Number(
        Boolean(
          (statuses?.includes(values.status) ?? true) &&
          (!isVisible || isVisible(values, state)),
        ),
      ),
    )
    .join('');
  const declaration = useMemo(
    () => ({
      listField: 'lines',
      ...fullDeclaration,
      columns: fullDeclaration.columns.filter(
        (column, index) => visibility[index] === '1',
      ),
    }),
    [fullDeclaration, visibility],
  );
  const {error} = useFormField(declaration.listField);
  const {itemField, titleKey = 'lines.title'} = declaration;
  const editor = useLineEditor(declaration);

  const changeLine = useStableCallback(editor.changeLine);
  const scan = useScanHandler(resolution => {
    if (resolution.kind !== 'item') {
      return rejectResolution(resolution);
    }
    const {item, qty} = resolution;
    editor.showLine({index: editor.addItem({item, qty, isScan: true})});
    return {kind: 'stock', item, stock: {qty}};
  });

  const unknownLines = editor.lines.filter(line => !line[itemField]);
  const notices = (
    <>
      {error ? <Notice tone="danger" message={error} /> : null}
      {unknownLines.length > 0 && (
        <Notice
          tone="warning"
          message={t('lines.unknownCount', {count: unknownLines.length})}
          action={{
            label: t('lines.showUnknown'),
            onPress: () =>
              editor.showLine({
                index: editor.lines.indexOf(unknownLines[0]),
                field: itemField,
              }),
          }}
        />
      )}
    </>
  );
  const scanControls = (
    <>
      {!isDense && <ScanBar prompt={t('lines.scan')} />}
      <ScanFeedback scan={scan} />
    </>
  );
  const props = {title: t(titleKey), declaration, editor};

  return (
    <LineChangeContext value={changeLine}>
      {isWide ? (
        <>
          {notices}
          <LineGrid {...props} />
          {scanControls}
        </>
      ) : (
        <LineCards {...props}>
          {notices}
          {scanControls}
        </LineCards>
      )}
    </LineChangeContext>
  );
}
