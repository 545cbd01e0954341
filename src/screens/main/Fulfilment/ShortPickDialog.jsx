import {useTranslation} from 'react-i18next';
import ReasonDialog from '../../../components/form/ReasonDialog.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';

export default function ShortPickDialog({step, ...dialogProps}) {
  const {t} = useTranslation('fulfilment');
  const {name} = useWarehouse().state.get('items', step.itemId);
  return (
    <ReasonDialog
      title={t('pick.shortTitle', {name})}
      message={step.bin && t('pick.shortMessage', {code: step.bin.code})}
      presets={t('pick.shortReasons', {returnObjects: true})}
      submitLabel={t('common:save')}
      {...dialogProps}
    />
  );
}
