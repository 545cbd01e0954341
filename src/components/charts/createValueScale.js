import {scaleLinear} from 'd3-scale';

/** Returns a scale whose domain has zero, the values of every `series` in `rows`, and each one's `axisMax`. */
export default function createValueScale(rows, series) {
  const values = rows.flatMap(row => series.map(({name}) => row[name] ?? 0));
  return scaleLinear().domain([
    Math.min(0, ...values),
    Math.max(...series.map(({axisMax = 1}) => axisMax), ...values),
  ]);
}
