import {setStock} from '@aisleworks/domain/scanning/scanTask.js';
import useBinTaskProps from './useBinTaskProps.jsx';
import useMoveSerialAction from './useMoveSerialAction.js';

/** `useBinTaskProps` for a task that counts. */
export default function useCountProps(scan, options) {
  const errorAction = useMoveSerialAction(scan);
  return useBinTaskProps(
    {...scan, errorAction},
    {
      screenName: 'Count',
      acceptsOtherItems: true,
      // A typed quantity is a new count of the line, so it also renews the expected quantity.
      editorProps: {
        allowsZero: true,
        onSubmit: stock =>
          scan.changeDraft(context => setStock(scan.task, context, stock)),
      },
      ...options,
    },
  );
}
