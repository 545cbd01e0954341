import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import QueryStatus from '../../../components/base/QueryStatus.jsx';
import ReasonDialog from '../../../components/form/ReasonDialog.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import ConfirmDraftButton from '../../../components/scan/ConfirmDraftButton.jsx';
import ReplicaRecordLoader from '../../../components/scan/ReplicaRecordLoader.jsx';
import ScanTaskScreen from '../../../components/scan/ScanTaskScreen.jsx';
import useScanTask from '../../../hooks/scan/useScanTask.js';
import {closeScreen} from '../../../utils/closeScreen.js';
import {joinDetails} from '../../../utils/format.js';
import getReturnTaskProps from './getReturnTaskProps.jsx';
import useOrderReplication from './useOrderReplication.js';

function ReturnOrder({kind: {name, icon, task, getRowQuantities}, order}) {
  const {t} = useTranslation('returns');
  const navigation = useNavigation();
  const scan = useScanTask(task, {name, refId: order.id});
  const [isAskingReason, setIsAskingReason] = useState(false);
  const {state, draft} = scan.context;

  async function confirmReturn(reason) {
    scan.extendDraft({reason});
    if (
      await scan.confirmDraft(
        {reason},
        t(`${name}.confirmed`, {number: order.number}),
      )
    ) {
      closeScreen(navigation);
    }
  }

  return (
    <>
      <ScanTaskScreen
        {...getReturnTaskProps(t, scan, {
          name,
          icon,
          getQuantities: row => ({
            ...getRowQuantities(row),
            thisReturn: row.line?.qty ?? 0,
          }),
          describeBin: ({stock: {fromBinId}}) =>
            fromBinId &&
            t('fromBin', {code: state.get('bins', fromBinId).code}),
        })}
        subtitle={joinDetails(
          order.number,
          order.customerName ?? order.supplierName,
        )}
        footer={
          <ConfirmDraftButton
            scan={scan}
            label={t('confirm')}
            onPress={() => setIsAskingReason(true)}
          />
        }
      />
      {isAskingReason && (
        <ReasonDialog
          title={t('reasonTitle')}
          message={t(`${name}.effect`, {
            number: order.number,
            context: order.status,
          })}
          presets={t(`${name}.reasons`, {returnObjects: true})}
          submitLabel={t('save')}
          initialReason={draft.reason}
          onSubmit={confirmReturn}
          onClose={() => setIsAskingReason(false)}
        />
      )}
    </>
  );
}

export default function ReturnOrderScreen({kind, route}) {
  const {t} = useTranslation('returns');
  const id = route.params?.id;
  const title = t(`${kind.name}.title`);
  const replication = useOrderReplication(kind, id);
  return replication.isComplete ? (
    <ReplicaRecordLoader title={title} collection={kind.collection} id={id}>
      {order => <ReturnOrder kind={kind} order={order} />}
    </ReplicaRecordLoader>
  ) : (
    <Screen title={title}>
      <QueryStatus query={replication} />
    </Screen>
  );
}
