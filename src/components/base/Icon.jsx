import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static';
import {memo} from 'react';
import {colors} from '../../utils/theme.js';

function Icon({name, size = 24, color = colors.emphasis}) {
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />
  );
}

export default memo(Icon);
