import {area, curveStepAfter} from 'd3-shape';
import {Path} from 'react-native-svg';

/** The marks of a value that holds until the next of `points`, `[[x, y]]` in pixels, filled to `baseline`. */
export default function StepArea({points, baseline, color}) {
  const buildArea = area().curve(curveStepAfter).y0(baseline);
  return (
    <>
      <Path d={buildArea(points)} fill={color} fillOpacity={0.18} />
      <Path
        d={buildArea.lineY1()(points)}
        fill="none"
        stroke={color}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
    </>
  );
}
