import {useNavigation} from '@react-navigation/native';
import useRecordForm from '../../hooks/useRecordForm.js';
import FormScreen from '../form/FormScreen.jsx';
import RecordLoader from './RecordLoader.jsx';

function RecordForm({
  title,
  url,
  record,
  schema,
  defaultValues,
  detailScreen,
  onSaved,
  footer,
  children,
}) {
  const navigation = useNavigation();
  const leaveForm = ({id}) =>
    detailScreen && !record
      ? navigation.replace(detailScreen, {id})
      : navigation.goBack();
  const form = useRecordForm({
    url,
    record,
    schema,
    initialValues: record ?? defaultValues,
    onSaved: onSaved ?? leaveForm,
  });
  return (
    <FormScreen form={form} title={title} footer={footer}>
      {children({form, record})}
    </FormScreen>
  );
}

/**
 * Creates a record under `url` from `defaultValues`, or edits the record `id`. `children({form,
 * record})` renders the fields. After saving it calls `onSaved(record)`, which by default opens a new
 * record in `detailScreen` or else goes back. `footer` is pinned beside the Save button.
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
