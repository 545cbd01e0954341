import {useContentWidth} from '../../hooks/session/useLayout.js';
import AppButton from '../base/AppButton.jsx';
import IconButton from '../base/IconButton.jsx';

const LABELLED_CONTENT_WIDTH = 1150;

/** An outline button, or only its icon where a list's toolbar has no room for the label. */
export default function ToolbarButton({isLoading, disabled, ...props}) {
  return useContentWidth() >= LABELLED_CONTENT_WIDTH ? (
    <AppButton
      isCompact
      variant="outline"
      isLoading={isLoading}
      disabled={disabled}
      {...props}
    />
  ) : (
    <IconButton disabled={disabled || isLoading} {...props} />
  );
}
