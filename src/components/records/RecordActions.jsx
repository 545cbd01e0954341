import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import useConfirm from '../../hooks/useConfirm.js';
import useWrite from '../../hooks/useWrite.js';
import AppButton from '../AppButton.jsx';
import ButtonRow from '../ButtonRow.jsx';

/** A record's "Change history" button and, with `deleteMessage`, its Delete or Restore button. */
export default function RecordActions({
  url,
  record,
  name,
  deleteMessage,
  onDeleted,
  children,
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const {runWrite} = useWrite();
  const recordUrl = `${url}/${record.id}`;

  async function deleteRecord() {
    if (
      await confirm({
        title: t('record.deleteTitle', {name}),
        message: deleteMessage,
        confirmLabel: t('delete'),
        isDestructive: true,
      })
    ) {
      runWrite(
        {method: 'DELETE', url: recordUrl},
        {
          successMessage: t('record.deleted', {name}),
          onSuccess: onDeleted ?? (() => navigation.goBack()),
        },
      );
    }
  }

  function restoreRecord() {
    runWrite(
      {url: `${recordUrl}/restore`},
      {
        successMessage: t('record.restored', {name}),
        onSuccess: () => navigation.goBack(),
      },
    );
  }

  return (
    <ButtonRow>
      {children}
      <AppButton
        isCompact
        variant="outline"
        icon="history"
        label={t('record.history')}
        onPress={() =>
          navigation.navigate('RecordHistory', {
            collection: url.slice(1),
            id: record.id,
            name,
          })
        }
      />
      {deleteMessage && !record.deleted ? (
        <AppButton
          isCompact
          variant="danger"
          icon="delete-outline"
          label={t('delete')}
          onPress={deleteRecord}
        />
      ) : null}
      {deleteMessage && record.deleted ? (
        <AppButton
          isCompact
          variant="outline"
          icon="restore"
          label={t('record.restore')}
          onPress={restoreRecord}
        />
      ) : null}
    </ButtonRow>
  );
}
