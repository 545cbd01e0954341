import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import ChoiceDialog from '../../../components/base/ChoiceDialog.jsx';
import {formatDate, formatQty, joinDetails} from '../../../utils/format.js';
import LinkRow from './LinkRow.jsx';

function describeDemand(t, {number, status, parentSku}) {
  return number
    ? joinDetails(
        number,
        parentSku,
        status === 'draft' && t('common:status.draft'),
      )
    : t('suggestedOrder', {sku: parentSku});
}

function getDemandRoute({workOrderId, parentItemId}) {
  return workOrderId
    ? ['WorkOrder', {id: workOrderId}]
    : ['Bom', {itemId: parentItemId}];
}

export function DemandDialog({row, onClose}) {
  const {t} = useTranslation('planning');
  const navigation = useNavigation();
  return (
    <ChoiceDialog
      title={t('demandsTitle', {name: row.name})}
      url={`/planning/requirements/${row.itemId}/demands`}
      buildOption={demand => ({
        label: describeDemand(t, demand),
        description: t('demandDetail', {
          qty: formatQty(demand.qty),
          date: formatDate(demand.needByDate),
        }),
      })}
      onChoose={({record}) => navigation.navigate(...getDemandRoute(record))}
      closeLabel={t('common:close')}
      onClose={onClose}
    />
  );
}

/** The work orders and suggestions that need the component of `row`. */
export default function DemandList({row}) {
  const {t} = useTranslation('planning');
  const navigation = useNavigation();
  const [isListOpen, setIsListOpen] = useState(false);

  return (
    <View>
      {row.demands.map(demand => (
        <LinkRow
          key={demand.id}
          label={describeDemand(t, demand)}
          qty={demand.qty}
          onPress={() => navigation.navigate(...getDemandRoute(demand))}
        />
      ))}
      {row.demandCount > row.demands.length && (
        <LinkRow
          label={t('allDemands', {count: row.demandCount})}
          onPress={() => setIsListOpen(true)}
        />
      )}
      {isListOpen && (
        <DemandDialog row={row} onClose={() => setIsListOpen(false)} />
      )}
    </View>
  );
}
