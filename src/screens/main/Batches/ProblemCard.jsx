import {useTranslation} from 'react-i18next';
import HandledGoodsCard from '../../../components/scan/HandledGoodsCard.jsx';
import {getErrorMessage} from '../../../utils/errorMessages.js';

/** An entry of `listBatchProblems`. The other orders go on meanwhile. */
export default function ProblemCard({
  problem: {lines, error},
  toteName,
  onPutBack,
}) {
  const {t} = useTranslation('batches', {keyPrefix: 'task.problem'});
  const context = error.code;
  return (
    <HandledGoodsCard
      title={t('title', {toteName, context})}
      message={t('message', {reason: getErrorMessage(error), context})}
      lines={lines}
      action={{label: t('putBack'), onPress: onPutBack}}
    />
  );
}
