import {addDecimals} from '@aisleworks/domain/common/decimal.js';
import {useFormikContext} from 'formik';
import {useEffect, useLayoutEffect, useRef, useState} from 'react';
import {v7 as createUuid} from 'uuid';
import useStableCallback from '../../hooks/session/useStableCallback.js';
import useLineDefaults from './useLineDefaults.js';

/**
 * Edits the `lines` of a form by their `declaration` (see lineColumns.jsx). `target` is the `{index, field}`
 * to show and focus: the line last added, or the first invalid one after a refused submission.
 */
export default function useLineEditor(declaration) {
  const {itemField, qtyField, getDefaults, hasUniqueItems} = declaration;
  const {
    values: {lines},
    errors,
    isSubmitting,
    submitCount,
    setFieldValue,
  } = useFormikContext();
  const [target, showLine] = useState({index: 0});
  const lineErrors =
    submitCount > 0 && Array.isArray(errors.lines) ? errors.lines : [];

  // Several scans can arrive between two renders.
  const linesRef = useRef(lines);
  useLayoutEffect(() => {
    linesRef.current = lines;
  }, [lines]);

  function changeLines(applyChange) {
    linesRef.current = applyChange(linesRef.current);
    setFieldValue('lines', linesRef.current);
  }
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
        [qtyField]: 1,
        ...(item ? buildItemFields(item) : {[itemField]: null, sku: code}),
        ...values,
      })),
    ]);
    return index;
  }

  /** Returns the index of the item's line. A scan raises the quantity of a line that the item already has. */
  function addItem({item, qty, isScan}) {
    const index = linesRef.current.findLastIndex(
      line => line[itemField] === item.id && Number.isFinite(line[qtyField]),
    );
    if (index < 0 || !(isScan || hasUniqueItems)) {
      return addLines([{item, values: {[qtyField]: qty}}]);
    }
    if (isScan) {
      updateLine(index, {
        [qtyField]: addDecimals(linesRef.current[index][qtyField], qty),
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
    assignItem: (index, item) => updateLine(index, buildItemFields(item)),
    removeLine: id =>
      changeLines(currentLines => currentLines.filter(line => line.id !== id)),
  };
}
