import {useTranslation} from 'react-i18next';
import useFormField from '../../hooks/records/useFormField.js';
import AppButton from '../base/AppButton.jsx';
import Card from '../base/Card.jsx';
import IconButton from '../base/IconButton.jsx';
import Notice from '../base/Notice.jsx';

/** Edits the list `name` as one card per entry. `renderFields(path)` renders the fields below an entry's `path`. */
export default function EntryListField({
  name,
  getTitle,
  addLabel,
  emptyEntry,
  renderFields,
}) {
  const {t} = useTranslation();
  const {value: entries = [], setValue: setEntries, error} = useFormField(name);
  return (
    <>
      {entries.map((entry, index) => (
        <Card
          key={index}
          title={getTitle(index + 1)}
          trailing={
            <IconButton
              icon="delete-outline"
              label={t('remove')}
              onPress={() =>
                setEntries(entries.filter(other => other !== entry))
              }
            />
          }>
          {renderFields(`${name}.${index}`)}
        </Card>
      ))}
      {error ? <Notice tone="danger" message={error} /> : null}
      <AppButton
        isCompact
        variant="outline"
        icon="plus"
        label={addLabel}
        onPress={() => setEntries([...entries, {...emptyEntry}])}
      />
    </>
  );
}
