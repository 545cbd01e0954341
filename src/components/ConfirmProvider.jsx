import {useCallback, useState} from 'react';
import {ConfirmContext} from '../hooks/useConfirm.js';
import AppButton from './AppButton.jsx';
import AppDialog from './AppDialog.jsx';
import AppText from './AppText.jsx';

export default function ConfirmProvider({children}) {
  const [question, setQuestion] = useState(null);
  const confirm = useCallback(
    options => new Promise(resolve => setQuestion({...options, resolve})),
    [],
  );

  function submitAnswer(isConfirmed) {
    setQuestion(null);
    question.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {question && (
        <AppDialog
          title={question.title}
          closeLabel={question.cancelLabel}
          onClose={() => submitAnswer(false)}
          actions={
            <AppButton
              isCompact
              variant={question.isDestructive ? 'danger' : 'primary'}
              label={question.confirmLabel}
              onPress={() => submitAnswer(true)}
            />
          }>
          <AppText>{question.message}</AppText>
        </AppDialog>
      )}
    </ConfirmContext>
  );
}
