import {getLotId} from '@aisleworks/domain/common/codes.js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import ExpiryButton from './ExpiryButton.jsx';
import HoldButton from './HoldButton.jsx';

export default function LotActions({item, lotOrSerial}) {
  const {t} = useTranslation('lots');
  const navigation = useNavigation();
  const stock = {itemId: item.id, lotOrSerial};
  const lot = useWarehouse().state.get('lots', getLotId(stock));
  return (
    <>
      <AppButton
        isCompact
        variant="outline"
        icon="source-branch"
        label={t('trace.title')}
        onPress={() => navigation.push('Trace', stock)}
      />
      {lot && <HoldButton lot={lot} isHeld={Boolean(lot.holdReason)} />}
      {lot && <ExpiryButton lot={lot} />}
    </>
  );
}
