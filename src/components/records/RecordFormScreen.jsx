import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {closeScreen} from '../../utils/closeScreen.js';
import Notice from '../base/Notice.jsx';
import FormScreen from '../form/FormScreen.jsx';
import RecordLoader from './RecordLoader.jsx';
import useRecordForm from './useRecordForm.js';

function LockedNotice({record: {number, status}}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      tone="warning"
      title={t(number ? 'form.lockedTitle' : 'form.lockedDraftTitle', {number})}
      message={t('form.lockedMessage', {status: t(`status.${status}`)})}
      action={{label: t('goBack'), onPress: navigation.goBack}}
    />
  );
}

function RecordForm({
  title,
  url,
  record,
  schema,
  defaultValues,
  editableStatuses,
  detailScreen,
  onSaved,
  footer,
  children,
}) {
  const navigation = useNavigation();
  const leaveForm = ({id}) =>
    detailScreen && !record
      ? navigation.replace(detailScreen, {id})
      : closeScreen(navigation);
  const form = useRecordForm({
    url,
    record,
    schema,
    initialValues: record ?? defaultValues,
    editableStatuses,
    onSaved: onSaved ?? leaveForm,
  });
  const isLocked =
    record && editableStatuses && !editableStatuses.includes(record.status);
  return (
    <FormScreen
      form={form}
      title={title}
      footer={footer}
      isSubmitDisabled={isLocked}
      {...(isLocked && {toolbar: <LockedNotice record={record} />})}>
      {children({form, record})}
    </FormScreen>
  );
}

/**
 * Creates a record under `url` from `defaultValues`, or edits the record `id`. `children({form,
 * record})` renders the fields. After saving it calls `onSaved(record)`, which by default opens a new
 * record in `detailScreen` or else goes back. `footer` is pinned beside the Save button.
 * A document with `editableStatuses` cannot be saved in any other status.
 */
export default function RecordFormScreen({id, ...props}) {
  return id ? (
    <RecordLoader title={props.title} url={`${props.url}/${id}`}>
      {record => <RecordForm record={record} {...props} />}
    </RecordLoader>
  ) : (
    <RecordForm {...props} />
  );
}
