import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/AppButton.jsx';
import ReasonDialog from '../../../components/form/ReasonDialog.jsx';
import QueryStatus from '../../../components/QueryStatus.jsx';
import ReplicaRecordLoader from '../../../components/scan/ReplicaRecordLoader.jsx';
import Screen from '../../../components/Screen.jsx';
import useOrderReplication from '../../../hooks/useOrderReplication.js';
import useScanTask from '../../../hooks/useScanTask.js';
import {closeScreen} from '../../../utils/closeScreen.js';
import {describeUnitCount} from '../../../utils/describeStock.js';
import {joinDetails} from '../../../utils/format.js';
import ReturnTaskScreen from './ReturnTaskScreen.jsx';

function ReturnOrder({kind: {name, icon, task, getRowQuantities}, order}) {
  const {t} = useTranslation('returns');
  const navigation = useNavigation();
  const scan = useScanTask(task, {name, refId: order.id});
  const [isAskingReason, setIsAskingReason] = useState(false);
  const {state, draft} = scan.context;
  const hasLines = draft.lines.length > 0;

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
      <ReturnTaskScreen
        name={name}
        icon={icon}
        scan={scan}
        subtitle={joinDetails(
          order.number,
          order.customerName ?? order.supplierName,
        )}
        getQuantities={row => ({
          ...getRowQuantities(row),
          thisReturn: row.line?.qty ?? 0,
        })}
        describeBin={({stock: {fromBinId}}) =>
          fromBinId && t('fromBin', {code: state.get('bins', fromBinId).code})
        }
        footer={
          <AppButton
            label={joinDetails(
              t('confirm'),
              hasLines && describeUnitCount(draft.lines),
            )}
            disabled={!hasLines}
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
