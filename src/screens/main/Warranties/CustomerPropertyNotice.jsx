import {findOpenClaim} from '@aisleworks/domain/ledger/tracking.js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Notice from '../../../components/base/Notice.jsx';
import useRouteBuilder from '../../../hooks/session/useRouteBuilder.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {joinDetails} from '../../../utils/format.js';

/** Tells every role, also offline, that a serial is in on a claim. */
export default function CustomerPropertyNotice({item, lotOrSerial}) {
  const {t} = useTranslation('warranties');
  const navigation = useNavigation();
  const {state} = useWarehouse();
  const buildRoute = useRouteBuilder();
  const claim = findOpenClaim(state, {itemId: item.id, lotOrSerial});
  if (!claim) {
    return null;
  }
  const route = buildRoute('WarrantyClaim', {id: claim.id});
  return (
    <Notice
      tone="warning"
      title={t('unit.customerProperty')}
      message={joinDetails(
        t('unit.onClaim', {number: claim.number}),
        claim.storageNote,
      )}
      action={
        route && {
          label: t('unit.showClaim'),
          onPress: () => navigation.navigate(...route),
        }
      }
    />
  );
}
