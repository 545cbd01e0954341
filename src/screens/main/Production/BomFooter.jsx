import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/AppButton.jsx';
import useConfirm from '../../../hooks/useConfirm.js';
import useSession from '../../../hooks/useSession.js';
import useWrite from '../../../hooks/useWrite.js';

/** A manager's buttons for the shown revision `bom`, which is absent when the item has none. */
export default function BomFooter({itemId, bom}) {
  const {t} = useTranslation('production');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const {isOnline} = useSession();
  const {runWrite, isWriting} = useWrite();

  function renderFormButton(labelKey, variant, screen, params) {
    return (
      <AppButton
        variant={variant}
        label={t(labelKey)}
        disabled={!isOnline}
        onPress={() => navigation.navigate(screen, {itemId, ...params})}
      />
    );
  }

  async function releaseRevision() {
    const {id, revision} = bom;
    if (
      await confirm({
        title: t('bom.releaseTitle', {revision}),
        message: t('bom.releaseMessage'),
        confirmLabel: t('bom.release'),
      })
    ) {
      runWrite(
        {url: `/bom-revisions/${id}/release`},
        {successMessage: t('bom.released', {revision})},
      );
    }
  }

  if (bom?.status === 'draft') {
    return (
      <>
        {renderFormButton('bom.editDraft', 'outline', 'BomForm', {id: bom.id})}
        <AppButton
          label={t('bom.release')}
          disabled={!isOnline}
          isLoading={isWriting}
          onPress={releaseRevision}
        />
      </>
    );
  }
  return bom ? (
    <>
      {renderFormButton('bom.newRevision', 'outline', 'BomForm')}
      {bom.status === 'released' &&
        renderFormButton('new', 'primary', 'WorkOrderForm')}
    </>
  ) : (
    renderFormButton('bom.new', 'primary', 'BomForm')
  );
}
