import {addDecimals} from '@aisleworks/domain/common/decimal.js';
import {useFormikContext} from 'formik';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v7 as createUuid} from 'uuid';
import useFormField from '../../hooks/records/useFormField.js';
import useScanHandler, {
  rejectResolution,
} from '../../hooks/scan/useScanHandler.js';
import useServices from '../../hooks/session/useServices.js';
import useStableCallback from '../../hooks/session/useStableCallback.js';
import useWarehouse from '../../hooks/session/useWarehouse.js';
import {sendRequest} from '../../redux/requests.js';
import {formatQty, joinDetails} from '../../utils/format.js';
import {showErrorToast} from '../../utils/toasts.js';
import AppButton from '../base/AppButton.jsx';
import Card from '../base/Card.jsx';
import ChoiceDialog from '../base/ChoiceDialog.jsx';
import IconButton from '../base/IconButton.jsx';
import Notice from '../base/Notice.jsx';
import SectionTitle from '../base/SectionTitle.jsx';
import ScanBar from '../scan/ScanBar.jsx';
import ScanFeedback from '../scan/ScanFeedback.jsx';
import LinePager from './LinePager.jsx';
import useLinePage from './useLinePage.js';

/**
 * The `lines` of a document form. An item is added by search or by scan; scanning an item that is
 * already listed raises its `qtyField`. `createLine(item)` returns a new line's other fields, and
 * `renderFields(path, line, item)` its inputs. Other lines are not rendered again on a keystroke
 * while `renderFields` keeps its identity.
 */
export default function ItemLinesField({
  title,
  itemField = 'itemId',
  qtyField,
  createLine,
  renderFields,
}) {
  const {t} = useTranslation();
  const {store} = useServices();
  const {setValues} = useFormikContext();
  const {value: lines, setValue: setLines, error} = useFormField('lines');
  const [isChoosing, setIsChoosing] = useState(false);
  const page = useLinePage(itemField);
  const pager = <LinePager page={page} lineCount={lines.length} />;
  const removeLine = useStableCallback(line =>
    setLines(lines.filter(other => other !== line)),
  );

  function addLine(item, qty, isScanned) {
    page.showLine(isScanned ? {itemId: item.id} : {index: lines.length});
    const id = createUuid();
    setValues(values => {
      const existingLine =
        isScanned &&
        values.lines.find(
          line =>
            line[itemField] === item.id && typeof line[qtyField] === 'number',
        );
      const newLine = {
        id,
        [itemField]: item.id,
        [qtyField]: qty,
        sku: item.sku,
        itemName: item.name,
        ...createLine?.(item),
      };
      return {
        ...values,
        lines: existingLine
          ? values.lines.map(line =>
              line === existingLine
                ? {...line, [qtyField]: addDecimals(line[qtyField], qty)}
                : line,
            )
          : [...values.lines, newLine],
      };
    });
  }

  const scan = useScanHandler(resolution => {
    if (resolution.kind !== 'item') {
      return rejectResolution(resolution);
    }
    // Prices and costs are not in the replica.
    store
      .dispatch(sendRequest({url: `/items/${resolution.item.id}`}))
      .then(item => addLine(item, resolution.qty, true), showErrorToast);
    return {kind: 'stock', item: resolution.item, stock: {qty: resolution.qty}};
  });

  return (
    <>
      <SectionTitle>{title ?? t('lines.title')}</SectionTitle>
      {pager}
      {lines.slice(page.startIndex, page.endIndex).map((line, offset) => (
        <LineCard
          key={`${page.startIndex + offset}:${line[itemField]}`}
          path={`lines.${page.startIndex + offset}`}
          line={line}
          itemField={itemField}
          renderFields={renderFields}
          onRemove={removeLine}
        />
      ))}
      {pager}
      {error ? <Notice tone="danger" message={error} /> : null}
      <ScanBar prompt={t('lines.scan')} />
      <ScanFeedback scan={scan} />
      <AppButton
        isCompact
        variant="outline"
        icon="plus"
        label={t('lines.add')}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <ChoiceDialog
          title={t('lines.add')}
          url="/items"
          emptyMessage={t('lines.noItems')}
          buildOption={item => ({
            label: item.name,
            description: joinDetails(
              item.sku,
              t('lines.onHand', {qty: formatQty(item.onHand)}),
            ),
          })}
          onChoose={({record}) => addLine(record, 1, false)}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

const LineCard = memo(({path, line, itemField, renderFields, onRemove}) => {
  const {t} = useTranslation();
  const item = useWarehouse().state.get('items', line[itemField]) ?? {
    id: line[itemField],
    sku: line.sku,
    name: line.itemName,
  };
  return (
    <Card
      title={item.name}
      subtitle={joinDetails(item.sku, item.uom)}
      trailing={
        <IconButton
          icon="delete-outline"
          label={t('lines.remove', {sku: item.sku})}
          onPress={() => onRemove(line)}
        />
      }>
      <LineError name={`${path}.${itemField}`} />
      {renderFields(path, line, item)}
    </Card>
  );
});

function LineError({name}) {
  const {error} = useFormField(name);
  return error ? <Notice tone="danger" message={error} /> : null;
}
