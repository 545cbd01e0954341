import {useTranslation} from 'react-i18next';
import Checkbox from '../../../components/base/Checkbox.jsx';
import Notice from '../../../components/base/Notice.jsx';

const MAX_NAMED_TEXT_COUNT = 3;

/** Names the `escapedTexts` that a file for another product changes, and offers to keep them exact. */
export default function EscapedTextNotice({escapedTexts, isExact, onChange}) {
  const {t} = useTranslation('exchange', {keyPrefix: 'export'});
  const changedTexts = escapedTexts
    .filter(({isAlwaysEscaped}) => isAlwaysEscaped || !isExact)
    .map(({text}) => text);
  const names = changedTexts.slice(0, MAX_NAMED_TEXT_COUNT).join(', ');
  const otherCount = changedTexts.length - MAX_NAMED_TEXT_COUNT;
  return (
    <>
      {changedTexts.length > 0 && (
        <Notice
          tone="warning"
          title={otherCount > 0 ? t('moreNames', {names, otherCount}) : names}
          message={t('escaped', {count: changedTexts.length})}
        />
      )}
      {escapedTexts.some(({isAlwaysEscaped}) => !isAlwaysEscaped) && (
        <Checkbox
          label={t('exactNames')}
          hint={t('exactNamesHint')}
          isChecked={isExact}
          onChange={onChange}
        />
      )}
    </>
  );
}
