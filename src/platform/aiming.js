import {sortBy} from 'es-toolkit';

/**
 * Returns the `codes` whose centre `{x, y}`, in pixels of `frame`, is visible in a preview of size
 * `view` that crops the frame to cover it. The code nearest to the centre comes first.
 */
export function selectAimedCodes(codes, frame, view) {
  const scale = Math.max(view.width / frame.width, view.height / frame.height);
  const visibleCodes = codes
    .map(({x, y, ...code}) => ({
      code,
      offsetX: Math.abs(x - frame.width / 2) * scale,
      offsetY: Math.abs(y - frame.height / 2) * scale,
    }))
    .filter(
      ({offsetX, offsetY}) =>
        offsetX <= view.width / 2 && offsetY <= view.height / 2,
    );
  return sortBy(visibleCodes, [
    ({offsetX, offsetY}) => Math.hypot(offsetX, offsetY),
  ]).map(({code}) => code);
}
