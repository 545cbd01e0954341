import {useNavigation} from '@react-navigation/native';
import {identity} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import useUnsavedChangesGuard from '../../hooks/records/useUnsavedChangesGuard.js';
import useZodForm from '../../hooks/records/useZodForm.js';
import {closeScreen} from '../../utils/closeScreen.js';
import {showSuccessToast} from '../../utils/toasts.js';
import Notice from '../base/Notice.jsx';
import FormScreen from '../form/FormScreen.jsx';
import useRecordEditor from '../form/useRecordEditor.jsx';
import RecordActions from './RecordActions.jsx';
import RecordLoader from './RecordLoader.jsx';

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
  getInitialValues = identity,
  editableStatuses,
  detailScreen,
  onSaved,
  isIncomplete,
  isFullWidth,
  footer,
  children,
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const leaveForm = ({id}) =>
    detailScreen && !record
      ? navigation.replace(detailScreen, {id})
      : closeScreen(navigation);
  const {saveRecord, mergeDialog} = useRecordEditor(
    {url, schema, record, editableStatuses},
    url,
  );
  const form = useZodForm({
    schema,
    initialValues: record ? getInitialValues(record) : defaultValues,
    retentionKey: url,
    isIncomplete,
    async onSubmit(values) {
      const savedRecord = await saveRecord(values);
      allowLeaving();
      showSuccessToast(t('form.saved'));
      (onSaved ?? leaveForm)(savedRecord);
    },
  });
  const allowLeaving = useUnsavedChangesGuard(form.dirty);
  const isLocked =
    record && editableStatuses && !editableStatuses.includes(record.status);
  const renderActions = props =>
    record && (
      <RecordActions url={url} record={record} name={record.name} {...props} />
    );
  return (
    <FormScreen
      form={form}
      title={title}
      footer={footer}
      isFullWidth={isFullWidth}
      isSubmitDisabled={isLocked}
      {...(isLocked && {toolbar: <LockedNotice record={record} />})}>
      {children({form, record, renderActions})}
      {mergeDialog}
    </FormScreen>
  );
}

/**
 * Creates a record under `url` from `defaultValues`, or edits the record `id`. `children({form,
 * record, renderActions})` renders the fields; `renderActions(props)` renders a stored record's
 * RecordActions. After saving it calls `onSaved(record)`, which by default opens a new
 * record in `detailScreen` or else goes back. `footer` is pinned beside the Save button.
 * `getInitialValues(record)` can fill in what a stored record lacks.
 * With `source`, `{url, getValues(record)}`, a new record also starts with values from that other record.
 * A document with `editableStatuses` cannot be saved in any other status.
 */
export default function RecordFormScreen({id, source, ...props}) {
  if (source && !id) {
    return (
      <RecordLoader skipsCache title={props.title} url={source.url}>
        {record => (
          <RecordForm
            {...props}
            defaultValues={{
              ...props.defaultValues,
              ...source.getValues(record),
            }}
          />
        )}
      </RecordLoader>
    );
  }
  return id ? (
    <RecordLoader skipsCache title={props.title} url={`${props.url}/${id}`}>
      {record => <RecordForm record={record} {...props} />}
    </RecordLoader>
  ) : (
    <RecordForm {...props} />
  );
}
