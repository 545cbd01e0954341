import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {closeScreen} from '../../utils/closeScreen.js';
import AppButton from '../base/AppButton.jsx';
import ButtonRow from '../base/ButtonRow.jsx';
import WriteButton from './WriteButton.jsx';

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
  const recordUrl = `${url}/${record.id}`;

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
        <WriteButton
          isCompact
          variant="danger"
          icon="delete-outline"
          label={t('delete')}
          request={{method: 'DELETE', url: recordUrl}}
          question={{
            title: t('record.deleteTitle', {name}),
            message: deleteMessage,
          }}
          successMessage={t('record.deleted', {name})}
          onSuccess={onDeleted ?? (() => closeScreen(navigation))}
        />
      ) : null}
      {deleteMessage && record.deleted ? (
        <WriteButton
          isCompact
          variant="outline"
          icon="restore"
          label={t('record.restore')}
          request={{url: `${recordUrl}/restore`}}
          successMessage={t('record.restored', {name})}
          onSuccess={() => closeScreen(navigation)}
        />
      ) : null}
    </ButtonRow>
  );
}
