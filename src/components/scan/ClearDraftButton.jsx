import {useTranslation} from 'react-i18next';
import useConfirm from '../../hooks/session/useConfirm.js';
import AppButton from '../base/AppButton.jsx';

/** Calls `onClear` to drop the stored `draft`, after a question when it has scans. */
export default function ClearDraftButton({draft, onClear}) {
  const {t} = useTranslation('scan');
  const requestConfirmation = useConfirm();

  async function clearDraft() {
    const question = {
      title: t('clear.title'),
      message: t('clear.message'),
      confirmLabel: t('clear.confirm'),
      isDestructive: true,
    };
    if (draft.lines.length === 0 || (await requestConfirmation(question))) {
      onClear();
    }
  }

  return draft ? (
    <AppButton
      isCompact
      variant="text"
      icon="restart"
      label={t('clear.button')}
      onPress={clearDraft}
    />
  ) : null;
}
