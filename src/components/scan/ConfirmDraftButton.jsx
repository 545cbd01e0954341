import {describeUnitCount} from '../../utils/describeStock.js';
import {joinDetails} from '../../utils/format.js';
import AppButton from '../base/AppButton.jsx';

/** The button that confirms a scan task, with the draft's unit count. `onPress` receives the current context. */
export default function ConfirmDraftButton({
  scan,
  label,
  disabled,
  onPress,
  ...buttonProps
}) {
  const {lines} = scan.draft;
  return (
    <AppButton
      {...buttonProps}
      label={joinDetails(
        label,
        lines.length > 0 && describeUnitCount(lines, scan.context.state),
      )}
      disabled={disabled || lines.length === 0}
      onPress={() => onPress(scan.getContext())}
    />
  );
}
