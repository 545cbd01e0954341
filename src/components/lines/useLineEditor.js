import {addDecimals} from '@aisleworks/domain/common/decimal.js';
import {findPack} from '@aisleworks/domain/common/packs.js';
import {buildPackValues} from '@aisleworks/domain/features/pricing/editedLines.js';
import {identity} from 'es-toolkit';
import {useFormikContext} from 'formik';
import {useEffect, useLayoutEffect, useRef, useState} from 'react';
import {v7 as createUuid} from 'uuid';
import useStableCallback from '../../hooks/session/useStableCallback.js';
import useLineDefaults from './useLineDefaults.js';
import useLineDeriver from './useLineDeriver.js';

/**
 * Edits the `lines` of a form by their `declaration` (see lineColumns.jsx). `target` is the `{index, field}`
 * to show and focus: the line last added, or the first invalid one after a refused submission.
 */
export default function useLineEditor(declaration) {
  const {
    itemField,
    qtyField,
    getDefaults,
    hasUniqueItems,
    listField,
    fieldNames,
  } = declaration;
  const {
    values: {[listField]: lines},
    errors: {[listField]: errors},
    isSubmitting,
    submitCount,
    setFieldValue,
  } = useFormikContext();
  const [target, showLine] = useState({index: 0});
  const lineErrors = submitCount > 0 && Array.isArray(errors) ? errors : [];

  // Several scans can arrive between two renders.
  const linesRef = useRef(lines);
  useLayoutEffect(() => {
    linesRef.current = lines;
  }, [lines]);

  const deriveLine = useLineDeriver(declaration);
  function changeLines(applyChange) {
    linesRef.current = applyChange(linesRef.current).map(line =>
      deriveLine(line),
    );
    setFieldValue(listField, linesRef.current);
  }

  // A card's fields write to the form directly.
  const deriveLines = useStableCallback(() => {
    if (linesRef.current.some(line => deriveLine(line) !== line)) {
      changeLines(identity);
    }
  });
  useLayoutEffect(deriveLines, [deriveLines, deriveLine, lines]);

  useLineDefaults(declaration, lines, changeLines);

  const showFirstInvalidLine = useStableCallback(() => {
    const index = lineErrors.findIndex(Boolean);
    if (index >= 0) {
      showLine({index, field: Object.keys(lineErrors[index])[0]});
    }
  });
  useEffect(showFirstInvalidLine, [
    showFirstInvalidLine,
    isSubmitting,
    submitCount,
  ]);

  const buildItemFields = item => ({
    [itemField]: item.id,
    sku: item.sku,
    itemName: item.name,
    uom: item.uom,
    needsDefaults: Boolean(getDefaults),
  });

  function updateLine(index, changes) {
    changeLines(currentLines =>
      currentLines.map((line, otherIndex) =>
        otherIndex === index ? {...line, ...changes} : line,
      ),
    );
  }

  /** Appends `[{item, code, values}]` and returns the index of the first. A line without `item` keeps its `code`. */
  function addLines(entries) {
    const index = linesRef.current.length;
    changeLines(currentLines => [
      ...currentLines,
      ...entries.map(({item, code, values}) => ({
        id: createUuid(),
        ...(fieldNames
          ? buildPackValues(1, null, fieldNames)
          : {[qtyField]: 1}),
        ...(item ? buildItemFields(item) : {[itemField]: null, sku: code}),
        ...values,
      })),
    ]);
    return index;
  }

  /** Returns the index of the item's line. A scan raises the quantity of a line that has the same item and pack. */
  function addItem({item, qty, isScan}) {
    const pack =
      fieldNames &&
      (isScan
        ? item.packs.find(other => qty !== 1 && other.qty === qty)
        : findPack(item, item[fieldNames.defaultPack]));
    const [field, count] = pack ? ['packCount', 1] : [qtyField, qty];
    const index = linesRef.current.findLastIndex(
      line =>
        line[itemField] === item.id &&
        (line.packQty ?? undefined) === pack?.qty &&
        Number.isFinite(line[field]),
    );
    if (index < 0 || !(isScan || hasUniqueItems)) {
      return addLines([
        {
          item,
          values: pack
            ? buildPackValues(count, pack, fieldNames)
            : {[field]: count},
        },
      ]);
    }
    if (isScan) {
      updateLine(index, {
        [field]: addDecimals(linesRef.current[index][field], count),
      });
    }
    return index;
  }

  return {
    lines,
    lineErrors,
    target,
    showLine,
    addLines,
    addItem,
    updateLine,
    changeLine: (id, applyChange) =>
      changeLines(currentLines =>
        currentLines.map(line => (line.id === id ? applyChange(line) : line)),
      ),
    assignItem: (index, item) => updateLine(index, buildItemFields(item)),
    removeLine: id =>
      changeLines(currentLines => currentLines.filter(line => line.id !== id)),
  };
}
