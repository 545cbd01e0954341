import {pinSchema} from '@aisleworks/domain/features/sharedDevices/badges.js';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import PinField from '../../../components/badges/PinField.jsx';
import Notice from '../../../components/base/Notice.jsx';
import FormDialog from '../../../components/form/FormDialog.jsx';
import {sendWrite} from '../../../redux/api.js';

/** Issues a badge through the route `url`, and calls `onIssued(code)`. */
export default function IssueBadgeDialog({
  url,
  isReplacement,
  onIssued,
  onClose,
}) {
  const {t} = useTranslation('badges', {keyPrefix: 'card'});
  const dispatch = useDispatch();
  return (
    <FormDialog
      title={t(isReplacement ? 'replace' : 'issue')}
      schema={pinSchema}
      initialValues={{pin: ''}}
      submitLabel={t('issue')}
      onSubmit={async data =>
        onIssued((await dispatch(sendWrite({url, data}))).code)
      }
      onClose={onClose}>
      {isReplacement && <Notice tone="warning" message={t('revokeMessage')} />}
      <PinField hint={t('pinHint')} />
    </FormDialog>
  );
}
