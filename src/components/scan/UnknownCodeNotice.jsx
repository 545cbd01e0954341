import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import useSession from '../../hooks/session/useSession.js';
import {formatScannedValue} from '../../utils/formatScannedValue.js';
import AppButton from '../base/AppButton.jsx';
import Notice from '../base/Notice.jsx';
import AttachCodeDialog from './AttachCodeDialog.jsx';

/** Shows a scanned `value` that matches nothing, with a search and, for a manager, a way to attach it. */
export default function UnknownCodeNotice({value, onAttached}) {
  const {t} = useTranslation('scan');
  const navigation = useNavigation();
  const {isPermitted, isOnline} = useSession();
  const [isAttaching, setIsAttaching] = useState(false);
  return (
    <>
      <Notice
        tone="danger"
        title={t('errorTitles.UNKNOWN_CODE')}
        message={formatScannedValue(value)}
        action={{
          label: t('common:search'),
          onPress: () => navigation.navigate('Search', {search: value}),
        }}
      />
      {isPermitted('manage') && isOnline ? (
        <AppButton
          isCompact
          variant="outline"
          icon="link-variant"
          label={t('attach.button')}
          onPress={() => setIsAttaching(true)}
        />
      ) : null}
      {isAttaching && (
        <AttachCodeDialog
          value={value}
          onAttached={onAttached}
          onClose={() => setIsAttaching(false)}
        />
      )}
    </>
  );
}
