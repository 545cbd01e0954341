import {closePallet} from '@aisleworks/domain/scanning/scanPallet.js';
import {useTranslation} from 'react-i18next';
import Notice from '../base/Notice.jsx';

/** Names the pallet that a task's next scans go onto, and lets the user go on without it. */
export default function OpenPalletNotice({scan}) {
  const {t} = useTranslation('scan');
  return (
    <Notice
      message={t('openPallet', {code: scan.draft.palletCode})}
      action={{
        label: t('closePallet'),
        onPress: () => scan.changeDraft(({draft}) => closePallet(draft), null),
      }}
    />
  );
}
