import {Image, StyleSheet} from 'react-native';
import {colors} from '../../utils/theme.js';
import useStoredImage from './useStoredImage.js';

/** The image of `source` (see useStoredImage). Renders nothing until it has loaded. */
export default function StoredImage({label, style, ...source}) {
  const uri = useStoredImage(source);
  return uri ? (
    <Image
      accessible
      aria-label={label}
      source={{uri}}
      resizeMode="contain"
      style={[styles.image, style]}
    />
  ) : null;
}

const styles = StyleSheet.create({
  // White in both colour schemes, as a transparent logo is on paper.
  image: {
    width: 240,
    height: 180,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.onPrimary,
  },
});
