import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '../../utils/errorMessages.js';
import Notice from '../base/Notice.jsx';
import ScanBar from './ScanBar.jsx';
import ScanFeedback from './ScanFeedback.jsx';
import TagSummary from './TagSummary.jsx';

/**
 * The scan bar and the feedback below it, for a screen's toolbar. `scan` is a `useScanHandler` or
 * `useScanTask` result. `getDetail(context)` is appended to the feedback for scanned stock.
 */
export default function ScanPanel({scan, prompt, getDetail, onPress}) {
  const {t} = useTranslation('scan');
  const promptItem =
    scan.draft?.prompt &&
    scan.context.state.get('items', scan.draft.prompt.itemId);
  const {draftError} = scan;
  return (
    <>
      <ScanBar
        prompt={
          promptItem
            ? t(`prompt.${promptItem.tracking}`, {sku: promptItem.sku})
            : prompt
        }
        onPress={onPress}
      />
      {draftError && !scan.outcome?.error ? (
        <Notice
          tone="danger"
          title={t('draftOutdated')}
          message={getErrorMessage(draftError)}
        />
      ) : (
        <ScanFeedback scan={scan} getDetail={getDetail} />
      )}
      {scan.draft ? <TagSummary draft={scan.draft} /> : null}
    </>
  );
}
