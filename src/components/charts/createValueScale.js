import {scaleLinear} from 'd3-scale';

/** Returns a scale whose domain has zero and the value of every `series` in `rows`. */
export default function createValueScale(rows, series) {
  const values = rows.flatMap(row => series.map(({name}) => row[name] ?? 0));
  return scaleLinear().domain([Math.min(0, ...values), Math.max(1, ...values)]);
}
