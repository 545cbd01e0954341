import {useTranslation} from 'react-i18next';
import WriteButton from './WriteButton.jsx';

/** Posts the cancelling `action` of the numbered `record` at `url`. `textKey` names its `action`, `title`, `message` and `done` texts. */
export default function CancelRecordButton({
  url,
  record,
  textKey,
  action = 'cancel',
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
      request={{
        url: `${url}/${id}/${action}`,
        params: {version},
        expectedValues,
      }}
      question={{title: getText('title'), message: getText('message')}}
      successMessage={getText('done')}
    />
  );
}
