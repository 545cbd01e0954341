import {getPickRestriction} from '@aisleworks/domain/features/fulfilment/pickDemands.js';
import {useTranslation} from 'react-i18next';
import Notice from '../../../components/base/Notice.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';

export default function PickRestrictionNotice({order}) {
  const {t} = useTranslation('fulfilment', {keyPrefix: 'restrictions'});
  const {state, today} = useWarehouse();
  const restriction = getPickRestriction(state, order, today);
  return restriction ? (
    <Notice
      tone="warning"
      title={t(`${restriction}.label`)}
      message={order.holdReason ?? t(`${restriction}.message`)}
    />
  ) : null;
}
