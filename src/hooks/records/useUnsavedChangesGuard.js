import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import useConfirm from '../session/useConfirm.js';
import useServices from '../session/useServices.js';

/** Asks before the screen is left while `isDirty`. Call the returned function once the input is saved. */
export default function useUnsavedChangesGuard(isDirty) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const {platform} = useServices();
  const isSavedRef = useRef(false);

  useEffect(() => platform.preventUnload?.(() => isDirty), [isDirty, platform]);

  usePreventRemove(isDirty, async ({data}) => {
    const question = {
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      confirmLabel: t('discard'),
      cancelLabel: t('form.keepEditing'),
      isDestructive: true,
    };
    if (isSavedRef.current || (await requestConfirmation(question))) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isSavedRef.current = true;
  };
}
