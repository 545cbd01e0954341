import {scaleBand} from 'd3-scale';
import {Rect} from 'react-native-svg';
import ChartFrame from './ChartFrame.jsx';
import createValueScale from './createValueScale.js';

const MAX_COLUMN_WIDTH = 36;

/** A group of columns for each of `keys`, one per `series` (`[{name, color}]`), from the one of `rows` with that `id`. */
export default function ColumnChart({keys, rows, series, ...frameProps}) {
  return (
    <ChartFrame
      xScale={scaleBand().domain(keys).padding(0.25)}
      yScale={createValueScale(rows, series)}
      xTicks={keys}
      {...frameProps}>
      {({x, y}) => {
        const width = Math.min(x.bandwidth() / series.length, MAX_COLUMN_WIDTH);
        const offset = (x.bandwidth() - width * series.length) / 2;
        return rows.flatMap(row =>
          series.map(({name, color}, index) => (
            <Rect
              key={row.id + name}
              x={x(row.id) + offset + index * width}
              y={y(Math.max(row[name] ?? 0, 0))}
              width={width}
              height={Math.abs(y(row[name] ?? 0) - y(0))}
              rx={2}
              fill={color}
            />
          )),
        );
      }}
    </ChartFrame>
  );
}
