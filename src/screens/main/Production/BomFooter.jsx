import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import WriteButton from '../../../components/records/WriteButton.jsx';
import useSession from '../../../hooks/session/useSession.js';

/** A manager's buttons for the shown revision `bom`, which is absent when the item has none. */
export default function BomFooter({itemId, bom}) {
  const {t} = useTranslation('production');
  const navigation = useNavigation();
  const {isOnline} = useSession();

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

  if (bom?.status === 'draft') {
    const {id, revision, version} = bom;
    return (
      <>
        {renderFormButton('bom.editDraft', 'outline', 'BomForm', {id})}
        <WriteButton
          label={t('bom.release')}
          request={{
            url: `/bom-revisions/${id}/release`,
            params: {version},
            expectedValues: {status: 'released'},
          }}
          question={{
            title: t('bom.releaseTitle', {revision}),
            message: t('bom.releaseMessage'),
          }}
          successMessage={t('bom.released', {revision})}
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
