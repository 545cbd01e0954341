import {isTimeZone} from '@aisleworks/domain/common/dates.js';
import {attemptAsync, delay} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import useScanListener from '../../../hooks/scan/useScanListener.js';
import useScannerStatus from '../../../hooks/scan/useScannerStatus.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {checkStorage, measureClockError} from '../../../redux/deviceChecks.js';
import {FEEDBACK_NAMES, signalFeedback} from '../../../redux/feedback.js';
import {formatQty} from '../../../utils/format.js';
import {formatScannedValue} from '../../../utils/formatScannedValue.js';

const UNCHECKED = {status: 'unchecked'};
const CHECK_NAMES_BY_SOURCE = {sled: 'sled', rfid: 'sled', camera: 'camera'};
const TONE_INTERVAL_MS = 700;
const MAX_CLOCK_ERROR_SECONDS = 60;

/** Returns the `results` of the device checks by name, `onResult(name, result)`, and the `runners` of the checks that a button starts. */
export default function useDeviceChecks() {
  const {t} = useTranslation('scan', {keyPrefix: 'check'});
  const dispatch = useDispatch();
  const {timeZone} = useWarehouse().warehouse;
  const {canUseCamera, cameraPermission} = useScannerStatus();
  const [results, setResults] = useState({});
  const onResult = (name, result) =>
    setResults(previous => ({...previous, [name]: result}));

  useScanListener(({source, value}) => {
    if (CHECK_NAMES_BY_SOURCE[source]) {
      dispatch(signalFeedback('accepted'));
      onResult(CHECK_NAMES_BY_SOURCE[source], {
        status: 'passed',
        detail: t('scanned', {value: formatScannedValue(value)}),
      });
    }
  });

  async function runSoundCheck() {
    for (const feedbackName of FEEDBACK_NAMES) {
      dispatch(signalFeedback(feedbackName, {isSoundOn: true}));
      await delay(TONE_INTERVAL_MS);
    }
    return {status: 'unconfirmed'};
  }

  async function runStorageCheck() {
    const [error, durationMs] = await attemptAsync(() =>
      dispatch(checkStorage()),
    );
    return error
      ? {status: 'failed', detail: t('storage.failed', {reason: error.message})}
      : {
          status: 'passed',
          detail: t('storage.passed', {duration: formatQty(durationMs)}),
        };
  }

  async function runClockCheck() {
    if (!isTimeZone(timeZone)) {
      return {status: 'failed', detail: t('clock.unknownZone', {timeZone})};
    }
    const errorMs = await dispatch(measureClockError());
    if (errorMs === null) {
      return {...UNCHECKED, detail: t('clock.offline')};
    }
    const seconds = Math.round(Math.abs(errorMs) / 1000);
    return seconds > MAX_CLOCK_ERROR_SECONDS
      ? {
          status: 'failed',
          detail: t(errorMs > 0 ? 'clock.ahead' : 'clock.behind', {
            minutes: formatQty(Math.round(seconds / 60)),
          }),
        }
      : {status: 'passed', detail: t('clock.passed', {seconds: seconds + 1})};
  }

  return {
    results: {
      sled: UNCHECKED,
      camera: canUseCamera
        ? UNCHECKED
        : {status: 'failed', detail: t(`camera.${cameraPermission}`)},
      sound: UNCHECKED,
      printer: UNCHECKED,
      storage: UNCHECKED,
      clock: UNCHECKED,
      ...results,
    },
    onResult,
    runners: {
      sound: runSoundCheck,
      storage: runStorageCheck,
      clock: runClockCheck,
    },
  };
}
