import {isSimpleBuild} from '@aisleworks/domain/features/production/backflush.js';
import {getQtyToMake} from '@aisleworks/domain/features/production/workOrders.js';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import useStoredDraft from '../../../hooks/scan/useStoredDraft.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {formatQty} from '../../../utils/format.js';
import BuildDialog from './BuildDialog.jsx';

/** The main actions of an open work order. Unconfirmed scans must be finished on their own screens. */
export default function TaskButtons({order, isIssued}) {
  const {t} = useTranslation('production');
  const navigation = useNavigation();
  const {state} = useWarehouse();
  const [isBuilding, setIsBuilding] = useState(false);
  const hasScans = [
    useStoredDraft('issue', order.id),
    useStoredDraft('return', order.id),
    useStoredDraft('output', order.id),
  ].some(({storedDraft}) => storedDraft?.lines.length > 0);
  const canBuild = isSimpleBuild(state, order) && !hasScans;
  return (
    <>
      <AppButton
        variant={isIssued ? 'outline' : 'primary'}
        label={t('issue.button')}
        onPress={() => navigation.navigate('IssueComponents', {id: order.id})}
      />
      <AppButton
        variant={isIssued && !canBuild ? 'primary' : 'outline'}
        label={t(getQtyToMake(order) > 0 ? 'output.title' : 'complete.button')}
        onPress={() => navigation.navigate('ReportOutput', {id: order.id})}
      />
      {canBuild && (
        <AppButton
          label={t('build.button', {qty: formatQty(getQtyToMake(order))})}
          onPress={() => setIsBuilding(true)}
        />
      )}
      {isBuilding && (
        <BuildDialog order={order} onClose={() => setIsBuilding(false)} />
      )}
    </>
  );
}
