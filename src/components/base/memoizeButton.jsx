import {memo} from 'react';
import useStableCallback from '../../hooks/session/useStableCallback.js';

/** Returns `Button` memoized, so that a new `onPress` alone does not render it again. */
export default function memoizeButton(Button) {
  const MemoizedButton = memo(Button);
  return function StableButton({onPress, ...props}) {
    const handlePress = useStableCallback(() => onPress());
    return <MemoizedButton onPress={handlePress} {...props} />;
  };
}
