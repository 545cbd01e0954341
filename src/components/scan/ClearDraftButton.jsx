import {useTranslation} from 'react-i18next';
import useConfirm from '../../hooks/session/useConfirm.js';
import AppButton from '../base/AppButton.jsx';

/** Drops a scan task's unconfirmed scans, after a question. */
export default function ClearDraftButton({scan, onCleared}) {
  const {t} = useTranslation('scan');
  const requestConfirmation = useConfirm();

  async function clearDraft() {
    const question = {
      title: t('clear.title'),
      message: t('clear.message'),
      confirmLabel: t('clear.confirm'),
      isDestructive: true,
    };
    if (
      scan.getContext().draft.lines.length === 0 ||
      (await requestConfirmation(question))
    ) {
      scan.clearDraft();
      onCleared?.();
    }
  }

  return scan.hasDraft ? (
    <AppButton
      isCompact
      variant="text"
      icon="restart"
      label={t('clear.button')}
      onPress={clearDraft}
    />
  ) : null;
}
