import {clamp} from 'es-toolkit';
import {useFormikContext} from 'formik';
import {useEffect, useState} from 'react';
import useStableCallback from '../../hooks/session/useStableCallback.js';

export const LINES_PER_PAGE = 20;

/**
 * Returns the range of a form's `lines` to render, because formik renders every mounted field on each
 * keystroke. `showLine({index})` or `showLine({itemId})` selects that line's page, and a refused
 * submission selects the page of the first invalid line.
 */
export default function useLinePage(itemField) {
  const {
    values: {lines},
    errors,
    isSubmitting,
    submitCount,
  } = useFormikContext();
  const [target, showLine] = useState({index: 0});

  const showFirstInvalidLine = useStableCallback(() => {
    if (Array.isArray(errors.lines)) {
      showLine({index: errors.lines.findIndex(Boolean)});
    }
  });
  useEffect(showFirstInvalidLine, [
    showFirstInvalidLine,
    isSubmitting,
    submitCount,
  ]);

  const targetIndex =
    target.index ?? lines.findIndex(line => line[itemField] === target.itemId);
  const index = clamp(targetIndex, 0, Math.max(0, lines.length - 1));
  const startIndex = index - (index % LINES_PER_PAGE);
  return {
    startIndex,
    endIndex: Math.min(startIndex + LINES_PER_PAGE, lines.length),
    showLine,
  };
}
