import {buildOutputTransaction} from '@aisleworks/domain/features/production/backflush.js';
import {useDispatch} from 'react-redux';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {confirmWithFeedback} from '../../../redux/feedback.js';
import {confirmTransaction} from '../../../redux/queue/queueActions.js';
import {showSuccessToast} from '../../../utils/toasts.js';

/** Returns `reportOutput(report, successMessage)`, which queues an `output` of `order` without a draft. */
export default function useOutputReport(order) {
  const dispatch = useDispatch();
  const context = useWarehouse();
  return async (report, successMessage) => {
    await dispatch(
      confirmWithFeedback(
        confirmTransaction(buildOutputTransaction(context, order, report)),
      ),
    );
    showSuccessToast(successMessage);
  };
}
