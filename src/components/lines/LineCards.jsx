import {clamp} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import useStableCallback from '../../hooks/session/useStableCallback.js';
import {formatQty, joinDetails} from '../../utils/format.js';
import AppButton from '../base/AppButton.jsx';
import ButtonRow from '../base/ButtonRow.jsx';
import ChoiceDialog from '../base/ChoiceDialog.jsx';
import SectionTitle from '../base/SectionTitle.jsx';
import FormDialog from '../form/FormDialog.jsx';
import TextField from '../form/TextField.jsx';
import LinePager, {LINES_PER_PAGE} from '../records/LinePager.jsx';
import LineFormCard from './LineFormCard.jsx';
import OutlookProvider from './OutlookProvider.jsx';
import usePastedRows from './usePastedRows.js';

const pasteSchema = z.object({text: z.string().min(1)});

/** The lines of a LinesField on a phone. They are paged, because formik renders every mounted field on each keystroke. */
export default function LineCards({title, declaration, editor, children}) {
  const {t} = useTranslation();
  const {itemField, columns} = declaration;
  const {lines, lineErrors, target, showLine} = editor;
  // The line whose item is being chosen; `lines.length` for a new one.
  const [choiceIndex, setChoiceIndex] = useState(null);
  const [isPasting, setIsPasting] = useState(false);
  const pasteRows = usePastedRows(declaration, editor);
  const removeLine = useStableCallback(editor.removeLine);

  const targetIndex = clamp(target.index, 0, Math.max(0, lines.length - 1));
  const startIndex = targetIndex - (targetIndex % LINES_PER_PAGE);
  const pageLines = lines.slice(startIndex, startIndex + LINES_PER_PAGE);
  const pager = (
    <LinePager
      page={{startIndex, endIndex: startIndex + pageLines.length, showLine}}
      lineCount={lines.length}
    />
  );

  function chooseItem({record: item}) {
    if (choiceIndex < lines.length) {
      editor.assignItem(choiceIndex, item);
    } else {
      showLine({index: editor.addItem({item, qty: 1})});
    }
  }

  return (
    <OutlookProvider
      declaration={declaration}
      itemIds={pageLines.map(line => line[itemField])}>
      <SectionTitle>{title}</SectionTitle>
      {pager}
      {pageLines.map((line, offset) => (
        <LineFormCard
          key={line.id}
          line={line}
          index={startIndex + offset}
          listField={declaration.listField}
          itemField={itemField}
          columns={columns}
          itemError={lineErrors[startIndex + offset]?.[itemField]}
          onChooseItem={setChoiceIndex}
          onRemove={removeLine}
        />
      ))}
      {pager}
      {children}
      <ButtonRow>
        <AppButton
          isCompact
          variant="outline"
          icon="plus"
          label={t('lines.add')}
          onPress={() => setChoiceIndex(lines.length)}
        />
        <AppButton
          isCompact
          variant="outline"
          icon="content-paste"
          label={t('lines.paste')}
          onPress={() => setIsPasting(true)}
        />
      </ButtonRow>
      {choiceIndex !== null && (
        <ChoiceDialog
          title={t(
            choiceIndex < lines.length ? 'lines.chooseItem' : 'lines.add',
          )}
          url="/items"
          emptyMessage={t('lines.noItems')}
          buildOption={item => ({
            label: item.name,
            description: joinDetails(
              item.sku,
              t('lines.available', {qty: formatQty(item.availableQty)}),
            ),
          })}
          onChoose={chooseItem}
          onClose={() => setChoiceIndex(null)}
        />
      )}
      {isPasting && (
        <FormDialog
          title={t('lines.paste')}
          schema={pasteSchema}
          initialValues={{text: ''}}
          submitLabel={t('lines.addRows')}
          onSubmit={({text}) => pasteRows(text)}
          onClose={() => setIsPasting(false)}>
          <TextField
            autoFocus
            isCode
            multiline
            name="text"
            label={t('lines.rows')}
            hint={t('lines.pasteHint')}
          />
        </FormDialog>
      )}
    </OutlookProvider>
  );
}
