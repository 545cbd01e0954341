import {Platform} from 'react-native';

/** TextInput props that keep a typed or scanned code unchanged. */
export const CODE_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  // React Native has no prop for smart quotes and dashes; iOS omits them for this keyboard type.
  ...Platform.select({
    ios: {keyboardType: 'ascii-capable', smartInsertDelete: false},
  }),
};
