import {memo} from 'react';
import {View} from 'react-native';
import {formatQty} from '../../utils/format.js';
import {tones} from '../../utils/theme.js';
import AppText from './AppText.jsx';
import Touchable from './Touchable.jsx';

/** A label above its value, announced as one element. A numeric `value` is formatted as a quantity. */
function FigureCell({label, value, onPress, style, labelProps, valueProps}) {
  const text = typeof value === 'number' ? formatQty(value) : value;
  const Cell = onPress ? Touchable : View;
  return (
    <Cell
      accessible
      role={onPress ? 'button' : 'group'}
      {...(onPress && {onPress})}
      aria-label={`${label} ${text}`}
      style={style}>
      <AppText {...labelProps}>{label}</AppText>
      <AppText color={onPress && tones.info.text} {...valueProps}>
        {text}
      </AppText>
    </Cell>
  );
}

export default memo(FigureCell);
