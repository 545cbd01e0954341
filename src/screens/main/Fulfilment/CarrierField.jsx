import {useFormikContext} from 'formik';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import TextField from '../../../components/form/TextField.jsx';

/** A pause of this length separates the typed carrier from a scan that follows it. */
const INPUT_PAUSE_MS = 400;

const TRACKING_NUMBER_PATTERN = /^\S*\d{6}\S*$/;

/** A tracking number that a sled scans while this field still has the focus goes to `onTrackingNumber`. */
export default function CarrierField({onTrackingNumber}) {
  const {t} = useTranslation();
  const {values, setFieldValue} = useFormikContext();
  const inputRef = useRef({text: values.carrier, textBeforePause: '', time: 0});

  function recordChange({nativeEvent: {text}}) {
    const previousInput = inputRef.current;
    const time = Date.now();
    const hasPaused = time - previousInput.time >= INPUT_PAUSE_MS;
    inputRef.current = {
      text,
      time,
      textBeforePause: hasPaused
        ? previousInput.text
        : previousInput.textBeforePause,
    };
  }

  function extractTrackingNumber() {
    const {text, textBeforePause: carrier} = inputRef.current;
    const trackingNo = text.slice(carrier.length);
    if (text.startsWith(carrier) && TRACKING_NUMBER_PATTERN.test(trackingNo)) {
      inputRef.current.text = carrier;
      setFieldValue('carrier', carrier);
      onTrackingNumber(trackingNo);
    }
  }

  // Both scan suffixes, Enter and Tab, blur the field.
  return (
    <TextField
      name="carrier"
      label={t('fields.carrier')}
      onChange={recordChange}
      onBlur={extractTrackingNumber}
    />
  );
}
