import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '../../utils/errorMessages.js';
import useConfirm from '../session/useConfirm.js';

/** Returns `askQuestion(question)`, which resolves with whether the user overrules that DomainError. */
export default function useQuestion() {
  const {t} = useTranslation('scan');
  const requestConfirmation = useConfirm();
  return question => {
    const getText = name =>
      t([`questions.${question.code}.${name}`, `questions.default.${name}`], {
        replace: question.details,
      });
    return requestConfirmation({
      title: getText('title'),
      message: getErrorMessage(question),
      confirmLabel: getText('confirm'),
      cancelLabel: t('common:goBack'),
    });
  };
}
