import {
  findShippedSerialQuestion,
  listIncomingSerials,
} from '@aisleworks/domain/features/serials/shippedSerials.js';
import {listDraftQuestions} from '@aisleworks/domain/scanning/questions.js';
import {compact} from 'es-toolkit';
import useQuestion from './useQuestion.js';
import useSerialLookup from './useSerialLookup.js';

/**
 * Returns `askDraftQuestions(context, transaction)`. It resolves with the transaction fields that the
 * user's answers add, or with null when the user declines a question.
 */
export default function useDraftQuestions(task) {
  const askQuestion = useQuestion();
  const lookUpSerials = useSerialLookup();

  async function findSerialQuestion({state, draft}) {
    const lines = task.addsSerials
      ? listIncomingSerials(state, draft.lines)
      : [];
    return (
      lines.length > 0 &&
      findShippedSerialQuestion(
        state,
        lines,
        await lookUpSerials(lines.map(line => line.lotOrSerial)),
      )
    );
  }

  return async (context, transaction) => {
    const serialQuestion = await findSerialQuestion(context);
    for (const question of compact([
      ...listDraftQuestions(task, context, transaction),
      serialQuestion,
    ])) {
      if (!(await askQuestion(question))) {
        return null;
      }
    }
    return serialQuestion ? {shippedSerialsConfirmed: true} : {};
  };
}
