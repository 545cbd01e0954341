import Svg, {Path, Rect} from 'react-native-svg';
import {LOGO} from '../../assets/logo.js';

export default function Logo({size}) {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${LOGO.size} ${LOGO.size}`}>
      <Rect
        width={LOGO.size}
        height={LOGO.size}
        rx={24}
        fill={LOGO.background}
      />
      {LOGO.paths.map(path => (
        <Path key={path.d} {...path} />
      ))}
    </Svg>
  );
}
