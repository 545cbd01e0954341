import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {sendRequest} from '../../redux/requests.js';
import {closeScreen} from '../../utils/closeScreen.js';
import {joinDetails} from '../../utils/format.js';
import AppButton from '../base/AppButton.jsx';
import ButtonRow from '../base/ButtonRow.jsx';
import WriteButton from './WriteButton.jsx';

/**
 * A record's "Change history" button and, with `deleteMessage`, its Delete or Restore button. With
 * `hasUsages`, the question before a deletion lists the open work that refers to the record.
 */
export default function RecordActions({
  url,
  record,
  name,
  deleteMessage,
  hasUsages,
  onDeleted,
  children,
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const recordUrl = `${url}/${record.id}`;
  const dispatch = useDispatch();

  async function loadDeleteQuestion() {
    const usages = hasUsages
      ? (await dispatch(sendRequest({url: `${recordUrl}/usages`}))).data
      : [];
    const usageLines = usages.map(({kind, count, names}) =>
      joinDetails(
        `• ${t(`record.usages.${kind}`, {count})}`,
        names.length > 0 &&
          [...names, ...(count > names.length ? ['…'] : [])].join(', '),
      ),
    );
    return {
      title: t('record.deleteTitle', {name}),
      message:
        usages.length > 0
          ? [t('record.inUse', {name}), ...usageLines, '', deleteMessage].join(
              '\n',
            )
          : deleteMessage,
    };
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
        <WriteButton
          isCompact
          variant="danger"
          icon="delete-outline"
          label={t('delete')}
          request={{method: 'DELETE', url: recordUrl}}
          question={loadDeleteQuestion}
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
