import {isNil} from 'es-toolkit';
import {useLayoutEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import useWarehouse from '../../hooks/session/useWarehouse.js';
import useParsedText from '../form/useParsedText.js';
import CellInput from './CellInput.jsx';
import {getColumnLabel} from './lineColumns.jsx';

/** Edits one field of the line at `index`. `handlers` are those of useGridKeyboard. */
export default function ValueCell({
  column,
  name,
  value,
  index,
  hasError,
  focusRequest,
  handlers,
}) {
  const {input, emptyValue} = column;
  const {currency} = useWarehouse().company;
  const {isTyped, resetText, inputProps} = useParsedText({
    value,
    emptyValue,
    setValue: newValue => handlers.updateLine(index, {[name]: newValue}),
    parse: text => input.parse(text, {name, currency}),
    format: () =>
      input.isValid(value) ? input.format(value, currency) : String(value),
  });
  const untypedValueRef = useRef(value);
  useLayoutEffect(() => {
    if (!isTyped) {
      untypedValueRef.current = value;
    }
  });

  function submitText({nativeEvent: {text}}) {
    resetText();
    handlers.submitCell({
      index,
      name,
      typedText: isTyped ? text.trim() : '',
      previousValue: untypedValueRef.current,
    });
  }

  return (
    <CellInput
      aria-label={getColumnLabel(column)}
      inputMode={input.inputMode}
      hasError={hasError || !(isTyped || isNil(value) || input.isValid(value))}
      focusRequest={focusRequest}
      onBlur={resetText}
      onKeyPress={event => handlers.handleCellKey(event, index, column.name)}
      onSubmitEditing={submitText}
      style={column.isNumeric && styles.figure}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  figure: {textAlign: 'right', fontVariant: ['tabular-nums']},
});
