import {createTaskError} from '@aisleworks/domain/scanning/errors.js';
import {listEntryQuestions} from '@aisleworks/domain/scanning/questions.js';
import {readLotCode} from '@aisleworks/domain/scanning/readLotCode.js';
import {attempt, compact, pick} from 'es-toolkit';
import useCodeResolver from '../../hooks/scan/useCodeResolver.js';
import useQuestion from '../../hooks/scan/useQuestion.js';

/** Interprets and checks what is typed, or scanned by a sled, into the quantity dialog of `item`. */
export default function useEntryChecks({task, getContext}, item) {
  const resolveCode = useCodeResolver();
  const askQuestion = useQuestion();
  const readLotText = value =>
    readLotCode(
      task,
      getContext(),
      {itemId: item.id},
      resolveCode({source: 'manual', value}),
    );

  function findLotQuestion(text) {
    const {values, question} = readLotText(text);
    if (!values.lotOrSerial) {
      throw createTaskError('LABEL_WITHOUT_LOT', {
        field: 'lotOrSerial',
        sku: item.sku,
        tracking: item.tracking,
      });
    }
    return question;
  }

  const getLabelValues = ({values}) =>
    pick(values, ['lotOrSerial', 'expiryDate']);

  return {
    /** Returns `values` with a label of `item` in `lotOrSerial` replaced by its lot and date. */
    decodeLabel(values) {
      const [, reading] = attempt(
        () => values.lotOrSerial && readLotText(values.lotOrSerial),
      );
      return reading && !reading.question
        ? {...values, ...getLabelValues(reading)}
        : values;
    },

    /** Resolves with the stock to record. A refusal, or a question that the user declines, rejects. */
    async checkEntry(values, {isLotTyped, shownLine}) {
      const lotQuestion = isLotTyped && findLotQuestion(values.lotOrSerial);
      const stock = lotQuestion
        ? {...values, ...getLabelValues(readLotText(values.lotOrSerial))}
        : values;
      for (const question of compact([
        lotQuestion,
        ...listEntryQuestions(task, getContext(), stock, shownLine),
      ])) {
        if (!(await askQuestion(question))) {
          throw question;
        }
      }
      return stock;
    },
  };
}
