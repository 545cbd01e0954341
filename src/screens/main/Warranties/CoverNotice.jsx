import {useTranslation} from 'react-i18next';
import Notice from '../../../components/base/Notice.jsx';

export default function CoverNotice({isCovered}) {
  const {t} = useTranslation('warranties');
  return (
    <Notice
      tone={isCovered ? 'success' : 'warning'}
      title={t(`covers.${isCovered}`)}
      message={t(`coverMessages.${isCovered}`)}
    />
  );
}
