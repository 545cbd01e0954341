import {useFormikContext} from 'formik';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import useFormField from '../../hooks/records/useFormField.js';
import useScanHandler, {
  rejectResolution,
} from '../../hooks/scan/useScanHandler.js';
import useLayout from '../../hooks/session/useLayout.js';
import Notice from '../base/Notice.jsx';
import ScanBar from '../scan/ScanBar.jsx';
import ScanFeedback from '../scan/ScanFeedback.jsx';
import LineCards from './LineCards.jsx';
import LineGrid from './LineGrid.jsx';
import useLineEditor from './useLineEditor.js';

/** The `lines` of a document form, as a grid or as cards, from their `declaration` (see lineColumns.jsx). */
export default function LinesField({declaration: fullDeclaration}) {
  const {t} = useTranslation();
  const {isWide, isDense} = useLayout();
  const {status} = useFormikContext().values;
  const {error} = useFormField('lines');
  const declaration = useMemo(
    () => ({
      ...fullDeclaration,
      columns: fullDeclaration.columns.filter(
        ({statuses}) => !statuses || statuses.includes(status),
      ),
    }),
    [fullDeclaration, status],
  );
  const {itemField, titleKey = 'lines.title'} = declaration;
  const editor = useLineEditor(declaration);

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

  return isWide ? (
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
  );
}
