import {useState} from 'react';
import {useDispatch} from 'react-redux';
import useRetainedValue from '../../hooks/session/useRetainedValue.js';
import {createRecordEditor} from '../../redux/recordEditor.js';
import MergeDialog from './MergeDialog.jsx';

/**
 * Returns `saveRecord(values)` for the `options` of `createRecordEditor`, which are read once, and
 * the `mergeDialog` element, which belongs inside the form.
 */
export default function useRecordEditor(options, retentionKey) {
  const dispatch = useDispatch();
  const [review, setReview] = useState(null);
  const saveValues = useRetainedValue(retentionKey, () =>
    createRecordEditor(options),
  );
  const reviewMerge = merge =>
    new Promise(resolve => setReview({merge, resolve}));

  function closeReview(remoteKeys) {
    setReview(null);
    review.resolve(remoteKeys);
  }

  return {
    saveRecord: values => dispatch(saveValues(values, reviewMerge)),
    mergeDialog: review && (
      <MergeDialog {...review.merge} onClose={closeReview} />
    ),
  };
}
