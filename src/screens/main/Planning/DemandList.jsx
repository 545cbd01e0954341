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

/** The work orders and suggestions that need the component of `row`. */
export default function DemandList({row}) {
  const {t} = useTranslation('planning');
  const navigation = useNavigation();
  const [isListOpen, setIsListOpen] = useState(false);

  function openDemand({workOrderId, parentItemId}) {
    if (workOrderId) {
      navigation.navigate('WorkOrder', {id: workOrderId});
    } else {
      navigation.navigate('Bom', {itemId: parentItemId});
    }
  }

  return (
    <View>
      {row.demands.map(demand => (
        <LinkRow
          key={demand.id}
          label={describeDemand(t, demand)}
          qty={demand.qty}
          onPress={() => openDemand(demand)}
        />
      ))}
      {row.demandCount > row.demands.length && (
        <LinkRow
          label={t('allDemands', {count: row.demandCount})}
          onPress={() => setIsListOpen(true)}
        />
      )}
      {isListOpen && (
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
          onChoose={({record}) => openDemand(record)}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </View>
  );
}
