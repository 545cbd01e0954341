import {isString, sumBy} from 'es-toolkit';
import {useWindowDimensions} from 'react-native';

// Upper estimates for the system fonts at body size, in pixels.
const DIGIT_WIDTH = 8.8;
const SEPARATOR_WIDTH = 4.2;
const CELL_PADDING = 20;

/** Formatting every loaded row on each render would slow a long list. */
const widthsByRecord = new WeakMap();

function estimateTextWidth({name, renderValue, formatCell}, record) {
  if (!widthsByRecord.has(record)) {
    widthsByRecord.set(record, {});
  }
  const widths = widthsByRecord.get(record);
  if (widths[name] === undefined) {
    const value = renderValue(record);
    widths[name] = sumBy(
      [...(isString(value) ? value : formatCell(record[name]))],
      character => (',. '.includes(character) ? SEPARATOR_WIDTH : DIGIT_WIDTH),
    );
  }
  return widths[name];
}

/** Gives each number, amount and date among `columns` the `minWidth` of its longest value in `records`. */
export default function useFittedColumns(columns, records = []) {
  const {fontScale} = useWindowDimensions();
  return columns.map(column => {
    if (!column.formatValue) {
      return column;
    }
    const textWidth = records.reduce(
      (width, record) => Math.max(width, estimateTextWidth(column, record)),
      0,
    );
    return {
      ...column,
      minWidth: Math.ceil(textWidth * fontScale) + CELL_PADDING,
    };
  });
}
