import {summarizeBalances} from '@aisleworks/domain/ledger/balanceSummaries.js';
import {uniqBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import AppText from '../../../components/base/AppText.jsx';
import {getValueLabels} from '../../../components/lists/columns.jsx';
import {createChoiceFilter} from '../../../components/lists/commonFilters.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {joinDetails} from '../../../utils/format.js';
import MasterListScreen from '../Manage/MasterListScreen.jsx';

export default function BinListScreen({navigation}) {
  const {t} = useTranslation();
  const {state, warehouse} = useWarehouse();

  const kindColumn = {
    name: 'kind',
    label: t('manage:bins.kind'),
    width: 200,
    valueLabels: getValueLabels('binKinds'),
    isSortable: true,
  };

  function getCardProps({id, code, barcode, kind, usage}) {
    const count = uniqBy(
      summarizeBalances(state, 'binId', id),
      balance => balance.itemId,
    ).length;
    return {
      title: code,
      subtitle: joinDetails(
        t(kind === 'storage' ? `binUsages.${usage}` : `binKinds.${kind}`),
        barcode !== code && barcode,
      ),
      trailing:
        count > 0 ? (
          t('stock.items', {count})
        ) : (
          <AppText variant="caption">{t('manage:bins.noStock')}</AppText>
        ),
    };
  }

  return (
    <MasterListScreen
      hasDeletedFilter
      collection="bins"
      formScreen="BinForm"
      subtitle={warehouse.name}
      columns={[
        {name: 'code', type: 'code', width: 160, isSortable: true},
        kindColumn,
        {
          name: 'usage',
          valueLabels: getValueLabels('binUsages'),
          render: ({kind, usage}) =>
            kind === 'storage' ? t(`binUsages.${usage}`) : '',
        },
        {name: 'barcode', isSortable: true},
        ...['aisle', 'position'].map(name => ({
          name,
          type: 'number',
          width: 110,
          isSecondary: true,
        })),
        {name: 'countedAt', type: 'timestamp'},
        {name: 'itemCount', type: 'number'},
      ]}
      filters={[createChoiceFilter(kindColumn)]}
      getCardProps={getCardProps}
      footer={
        <AppButton
          variant="outline"
          label={t('manage:binRange.title')}
          onPress={() => navigation.navigate('BinRange')}
        />
      }
    />
  );
}
