import {useTranslation} from 'react-i18next';
import WriteButton from './WriteButton.jsx';

/** Cancels the numbered `record` at `url`. `textKey` names its `action`, `title`, `message` and `done` texts. */
export default function CancelRecordButton({
  url,
  record,
  textKey,
  expectedValues,
}) {
  const {t} = useTranslation();
  const {id, number, version} = record;
  const getText = name => t(`${textKey}.${name}`, {number});
  return (
    <WriteButton
      isCompact
      variant="danger"
      icon="cancel"
      label={getText('action')}
      request={{url: `${url}/${id}/cancel`, params: {version}, expectedValues}}
      question={{title: getText('title'), message: getText('message')}}
      successMessage={getText('done')}
    />
  );
}
