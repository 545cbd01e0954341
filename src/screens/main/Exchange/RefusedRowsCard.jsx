import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import Card from '../../../components/base/Card.jsx';
import useSession from '../../../hooks/session/useSession.js';

/** Offers the download of the refused rows, and, while they block the import, to leave them out. */
export default function RefusedRowsCard({importer}) {
  const {t} = useTranslation('exchange');
  const {isOnline} = useSession();
  const {validRowCount, refusedRows} = importer.outcome;
  return (
    <Card
      title={
        refusedRows
          ? t('partial.refused', {count: refusedRows.length})
          : t('partial.valid', {count: validRowCount})
      }
      subtitle={t(refusedRows ? 'partial.refusedHint' : 'partial.validHint')}
      actions={
        <>
          {!refusedRows && (
            <AppButton
              isCompact
              variant="outline"
              label={t('partial.preview')}
              disabled={!isOnline}
              onPress={() => importer.revisePreview({partial: true})}
            />
          )}
          <AppButton
            isCompact
            variant="outline"
            icon="download-outline"
            label={t('partial.download')}
            disabled={!isOnline}
            isLoading={importer.isDownloading}
            onPress={importer.downloadRefusedRows}
          />
        </>
      }
    />
  );
}
