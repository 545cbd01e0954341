import {BOM_STATUSES} from '@aisleworks/domain/features/production/boms.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../../components/base/Card.jsx';
import StatusBadge from '../../../components/base/StatusBadge.jsx';
import {
  createCreatedAtColumn,
  createStatusColumn,
} from '../../../components/lists/columns.jsx';
import {
  createCategoryFilter,
  listDateRangeFilters,
} from '../../../components/lists/commonFilters.js';
import RecordListScreen from '../../../components/lists/RecordListScreen.jsx';
import {
  createStatusFilter,
  listStatusPresets,
} from '../../../components/lists/statusFilters.js';
import ItemChoiceDialog from '../../../components/scan/ItemChoiceDialog.jsx';
import useSession from '../../../hooks/session/useSession.js';
import {joinDetails} from '../../../utils/format.js';

export default function BomListScreen({navigation}) {
  const {t} = useTranslation('production');
  const {isPermitted} = useSession();
  const [isChoosingItem, setIsChoosingItem] = useState(false);

  function renderBom({id, itemId, itemName, sku, revision, status, lines}) {
    return (
      <Card
        title={itemName}
        subtitle={joinDetails(
          sku,
          t('bom.revision', {revision}),
          t('bom.componentCount', {count: lines.length}),
        )}
        trailing={<StatusBadge status={status} />}
        onPress={() => navigation.navigate('Bom', {itemId, revisionId: id})}
      />
    );
  }

  return (
    <>
      <RecordListScreen
        title={t('bom.listTitle')}
        url="/bom-revisions"
        searchLabel={t('bom.search')}
        presets={[
          {
            value: 'active',
            label: t('common:record.active'),
            params: {status: 'draft,released'},
          },
          ...listStatusPresets(['draft', 'obsolete'], BOM_STATUSES),
        ]}
        columns={[
          {name: 'sku', type: 'code', isSortable: true},
          {name: 'itemName', width: 190, isSortable: true},
          createStatusColumn(BOM_STATUSES),
          {name: 'releasedAt', type: 'timestamp', isSortable: true},
          {name: 'note', width: 220, isSecondary: true},
          createCreatedAtColumn(),
          {name: 'revision', type: 'number', isSortable: true},
          {
            name: 'lines.length',
            label: t('components'),
            type: 'number',
            width: 95,
          },
        ]}
        filters={[
          createStatusFilter(BOM_STATUSES),
          createCategoryFilter(),
          ...listDateRangeFilters('released'),
        ]}
        getRoute={({id, itemId}) => ['Bom', {itemId, revisionId: id}]}
        renderRecord={renderBom}
        createAction={
          isPermitted('manage') && {
            label: t('bom.new'),
            onPress: () => setIsChoosingItem(true),
          }
        }
        empty={{
          icon: 'file-tree-outline',
          title: t('bom.emptyList'),
          message: t('bom.emptyMessage'),
        }}
      />
      {isChoosingItem && (
        <ItemChoiceDialog
          onChoose={item => navigation.navigate('BomForm', {itemId: item.id})}
          onClose={() => setIsChoosingItem(false)}
        />
      )}
    </>
  );
}
