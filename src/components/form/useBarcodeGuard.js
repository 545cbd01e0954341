import {range} from 'es-toolkit';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import useCodeResolver from '../../hooks/scan/useCodeResolver.js';
import useServices from '../../hooks/session/useServices.js';
import {signalFeedback} from '../../redux/feedback.js';

/** Shorter known codes, such as lot "12", are too often also a quantity. */
const MIN_KNOWN_CODE_LENGTH = 3;

/** The length of a UPC-E code without its number system and check digits. */
const MIN_UNKNOWN_CODE_LENGTH = 6;

/** Suffixes are checked because a sled appends its code to digits that were already typed. */
function isLikelyBarcode(text, resolveCode) {
  const digits = text.split(/\D/).at(-1);
  return (
    digits.length >= MIN_UNKNOWN_CODE_LENGTH ||
    [text, ...range(digits.length).map(index => digits.slice(index))].some(
      value =>
        value.length >= MIN_KNOWN_CODE_LENGTH &&
        resolveCode({source: 'manual', value}).kind !== 'unknown',
    )
  );
}

/**
 * A sled types into the focused field and presses Enter. Returns TextField props that show a warning
 * while the text looks like a barcode, and call `onSubmit` on Enter only when it does not.
 */
export default function useBarcodeGuard(onSubmit) {
  const {t} = useTranslation();
  const {store} = useServices();
  const resolveCode = useCodeResolver();
  const [hasWarning, setHasWarning] = useState(false);
  // Enter can arrive before the last character has been rendered.
  const isBarcodeRef = useRef(false);
  return {
    warning: hasWarning ? t('form.looksLikeBarcode') : undefined,

    onChange({nativeEvent: {text}}) {
      isBarcodeRef.current = isLikelyBarcode(text.trim(), resolveCode);
      setHasWarning(isBarcodeRef.current);
    },

    onSubmitEditing: () =>
      isBarcodeRef.current
        ? store.dispatch(signalFeedback('refused'))
        : onSubmit(),
  };
}
