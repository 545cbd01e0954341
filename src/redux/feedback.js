const HAPTIC_SIGNALS = {
  accepted: 'signalSuccess',
  refused: 'signalError',
  finished: 'signalCompletion',
};

export const FEEDBACK_NAMES = Object.keys(HAPTIC_SIGNALS);

export const selectIsSoundOn = state => state.settings.isSoundOn ?? true;

/** Opens a browser's audio device, which would otherwise delay a task's first scans. */
export function prepareFeedback() {
  return (dispatch, getState, {platform}) => {
    if (selectIsSoundOn(getState())) {
      platform.prepareTones?.();
    }
  };
}

/** Vibrates and plays the tone of `feedbackName`, one of FEEDBACK_NAMES. `isSoundOn` overrides the setting. */
export function signalFeedback(feedbackName, {isSoundOn} = {}) {
  return (dispatch, getState, {platform}) => {
    platform.haptics[HAPTIC_SIGNALS[feedbackName]]();
    if (isSoundOn ?? selectIsSoundOn(getState())) {
      platform.playTone(feedbackName);
    }
  };
}

/** Dispatches the thunk `confirmation`, and signals `finished` when it resolves or `refused` when it rejects. */
export function confirmWithFeedback(confirmation) {
  return async dispatch => {
    const result = await dispatch(confirmation).catch(error => {
      dispatch(signalFeedback('refused'));
      throw error;
    });
    dispatch(signalFeedback('finished'));
    return result;
  };
}
