import {attemptAsync} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '../../utils/errorMessages.js';
import {joinDetails} from '../../utils/format.js';
import AppButton from '../base/AppButton.jsx';
import AppText from '../base/AppText.jsx';
import Badge from '../base/Badge.jsx';
import Card from '../base/Card.jsx';

const BADGE_PROPS = {
  unchecked: {tone: 'neutral', icon: 'minus'},
  unconfirmed: {tone: 'info', icon: 'help'},
  passed: {tone: 'success', icon: 'check'},
  failed: {tone: 'danger', icon: 'alert-circle-outline'},
};

/**
 * The check `name` of Check this device. `results[name]` is its `{status, detail}`, and `runCheck()`
 * resolves with the next one. The status `unconfirmed` asks the user for the outcome.
 */
export default function DeviceCheckCard({name, results, onResult, runCheck}) {
  const {t} = useTranslation('scan', {keyPrefix: 'check'});
  const [isRunning, setIsRunning] = useState(false);
  const {status, detail} = results[name];
  const isUnconfirmed = status === 'unconfirmed';

  async function startCheck() {
    setIsRunning(true);
    const [error, result] = await attemptAsync(runCheck);
    onResult(
      name,
      result ?? {status: 'failed', detail: getErrorMessage(error)},
    );
    setIsRunning(false);
  }

  const actions = isUnconfirmed
    ? ['passed', 'failed'].map(answer => (
        <AppButton
          key={answer}
          isCompact
          variant="outline"
          label={t(`${name}.${answer}`)}
          onPress={() =>
            onResult(name, {
              status: answer,
              detail: joinDetails(t(`${name}.${answer}`), detail),
            })
          }
        />
      ))
    : runCheck && (
        <AppButton
          isCompact
          variant="outline"
          label={t(`${name}.run`)}
          isLoading={isRunning}
          onPress={startCheck}
        />
      );

  return (
    <Card
      title={t(`${name}.title`)}
      trailing={
        <Badge {...BADGE_PROPS[status]} label={t(`statuses.${status}`)} />
      }
      actions={actions}>
      <AppText
        aria-live="polite"
        variant={detail || isUnconfirmed ? 'body' : 'caption'}>
        {isUnconfirmed ? t(`${name}.question`) : (detail ?? t(`${name}.hint`))}
      </AppText>
    </Card>
  );
}
