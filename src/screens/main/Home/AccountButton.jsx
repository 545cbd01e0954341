import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import IconButton from '../../../components/base/IconButton.jsx';
import {colors} from '../../../utils/theme.js';
import AccountDialog from './AccountDialog.jsx';

export default function AccountButton() {
  const {t} = useTranslation('home');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="account-circle-outline"
        label={t('account.title')}
        color={colors.onPrimary}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <AccountDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}
