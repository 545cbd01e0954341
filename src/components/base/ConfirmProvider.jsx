import {useMemo, useState} from 'react';
import {ConfirmContext} from '../../hooks/session/useConfirm.js';
import useStableCallback from '../../hooks/session/useStableCallback.js';
import {blockTaps} from '../../utils/tapBlocking.js';
import AppButton from './AppButton.jsx';
import AppDialog from './AppDialog.jsx';
import AppText from './AppText.jsx';

export default function ConfirmProvider({children}) {
  const [question, setQuestion] = useState(null);

  function submitAnswer(isConfirmed) {
    setQuestion(null);
    question?.resolve(isConfirmed);
  }

  function confirmQuestion() {
    blockTaps();
    submitAnswer(true);
  }

  const cancelQuestion = useStableCallback(() => submitAnswer(false));
  const contextValue = useMemo(
    () => ({
      requestConfirmation: options =>
        new Promise(resolve => setQuestion({...options, resolve})),
      cancelQuestion,
    }),
    [cancelQuestion],
  );

  return (
    <ConfirmContext value={contextValue}>
      {children}
      {question && (
        <AppDialog
          title={question.title}
          closeLabel={question.cancelLabel}
          onClose={cancelQuestion}
          actions={
            <AppButton
              isCompact
              variant={question.isDestructive ? 'danger' : 'primary'}
              label={question.confirmLabel}
              onPress={confirmQuestion}
            />
          }>
          <AppText>{question.message}</AppText>
        </AppDialog>
      )}
    </ConfirmContext>
  );
}
