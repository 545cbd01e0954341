import {hasOtherWarehouses} from '@aisleworks/domain/features/company/featureUsage.js';
import {countPlanningRows} from '@aisleworks/domain/features/planning/shortfall.js';
import {omit} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Badge from '../../../components/base/Badge.jsx';
import Permitted from '../../../components/base/Permitted.jsx';
import {
  createDueDateColumn,
  getValueLabels,
} from '../../../components/lists/columns.jsx';
import {
  createCategoryFilter,
  createChoiceFilter,
  createSupplierFilter,
} from '../../../components/lists/commonFilters.js';
import RecordListScreen from '../../../components/lists/RecordListScreen.jsx';
import useFeatureUsage from '../../../hooks/session/useFeatureUsage.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {DemandDialog} from './DemandList.jsx';
import DraftResultDialog from './DraftResultDialog.jsx';
import PlanningFooter from './PlanningFooter.jsx';
import {describeSuggestedTransfer} from './TransferButton.jsx';
import usePlanningDrafts from './usePlanningDrafts.js';
import {
  getEmptyProps,
  LIST_URLS,
  PLANNING_PAGE_SIZE,
  usePlanningListNames,
} from './usePlanningList.js';

function listColumns(t, {isRequirements, hasTransfers, hasProduction}) {
  const createQtyColumn = (name, labelKey, overrides) => ({
    name,
    label: t(labelKey),
    type: 'number',
    ...overrides,
  });
  return [
    {name: 'sku', type: 'code', width: 100, isSortable: true},
    {name: 'name', width: hasProduction ? 170 : 240},
    {
      name: 'supplyType',
      label: t('columns.supplyType'),
      width: 70,
      valueLabels: getValueLabels('planning:supply'),
      isHidden: hasTransfers || !hasProduction,
      isSortable: true,
    },
    {
      name: 'supplierName',
      width: 140,
      render: row =>
        row.needsSupplier ? (
          <Badge
            tone="warning"
            icon="alert-outline"
            label={t('columns.noSupplier')}
          />
        ) : (
          row.supplyType === 'buy' && row.supplierName
        ),
    },
    isRequirements && {
      name: 'needByDate',
      label: t('columns.needBy'),
      isHidden: hasTransfers,
      type: 'date',
      isSortable: true,
      isSecondary: true,
    },
    isRequirements &&
      createDueDateColumn(() => true, {
        name: 'orderByDate',
        label: t('columns.orderBy'),
        isSecondary: true,
      }),
    createQtyColumn('onHand', 'onHand', {isSecondary: hasTransfers}),
    createQtyColumn('openPoQty', 'onOrder', {
      isSecondary: true,
      isHidden: isRequirements,
    }),
    createQtyColumn('openWoQty', 'beingMade', {
      width: 90,
      isSecondary: true,
      isHidden: isRequirements || hasTransfers || !hasProduction,
    }),
    createQtyColumn('openSoQty', 'sold', {
      width: 70,
      isSecondary: true,
      isHidden: isRequirements,
    }),
    createQtyColumn('projectedQty', 'columns.projected', {isHidden: true}),
    createQtyColumn('reorderPoint', 'common:fields.reorderPoint', {
      width: 100,
      isSecondary: true,
      isHidden: isRequirements,
    }),
    isRequirements &&
      createQtyColumn('componentDemandQty', 'columns.needed', {
        isSortable: true,
        isSecondary: true,
      }),
    createQtyColumn('shortfall', 'columns.shortfall', {isSortable: true}),
    createQtyColumn('draftPoQty', 'onDraftPurchaseOrders', {
      width: 165,
      isHidden: true,
    }),
    createQtyColumn('draftWoQty', 'onDraftWorkOrders', {
      width: 145,
      isHidden: true,
    }),
    ...['maxQty', 'minOrderQty', 'orderMultiple'].map(name =>
      createQtyColumn(name, `common:fields.${name}`, {
        width: 120,
        isHidden: true,
      }),
    ),
    ...['transferInQty', 'transferOutQty'].map(
      name =>
        hasTransfers &&
        createQtyColumn(name, name, {width: 150, isHidden: true}),
    ),

    createQtyColumn('suggestedQty', 'columns.suggested', {
      isSortable: true,
      isBold: true,
    }),
    hasTransfers && {
      name: 'suggestedTransfer.qty',
      label: t('columns.transfer'),
      width: 150,
      isSecondary: true,
      render: row => describeSuggestedTransfer(t, row),
    },
  ];
}

/** A planning `list` in a wide window. */
export default function PlanningTable({list}) {
  const {t} = useTranslation('planning');
  const drafts = usePlanningDrafts(list);
  const [openedRow, setOpenedRow] = useState(null);
  const isRequirements = list === 'requirements';
  const listNames = usePlanningListNames(list);
  const columns = listColumns(t, {
    isRequirements,
    hasTransfers: hasOtherWarehouses(useWarehouse().state),
    hasProduction: useFeatureUsage()('production'),
  });
  return (
    <>
      <RecordListScreen
        keepOffline
        isPolled={list === 'shortfalls'}
        title={t('title')}
        url={LIST_URLS[list]}
        params={{limit: PLANNING_PAGE_SIZE}}
        searchLabel={t('search')}
        empty={getEmptyProps(t, list)}
        presets={listNames.map(value => ({
          value,
          label: t(`lists.${value}.title`),
          empty: getEmptyProps(t, value),
        }))}
        columns={columns}
        filters={[
          createChoiceFilter(columns.find(({name}) => name === 'supplyType')),
          createSupplierFilter('itemSupplierId'),
          createCategoryFilter(),
        ]}
        getTotals={({counts}, {supplyType}) =>
          counts && {count: countPlanningRows(counts, supplyType)}
        }
        describeCount={values => t('lists:counts.items', values)}
        getKey={row => row.itemId}
        getRoute={({itemId}) => !isRequirements && ['Item', {id: itemId}]}
        onRowPress={setOpenedRow}
        renderButtons={(firstPage, params) => (
          <Permitted permission="purchase">
            <PlanningFooter
              planning={{...drafts, counts: firstPage?.counts}}
              filters={omit(params, ['limit'])}
            />
          </Permitted>
        )}
      />
      {openedRow && (
        <DemandDialog row={openedRow} onClose={() => setOpenedRow(null)} />
      )}
      {drafts.result && (
        <DraftResultDialog
          result={drafts.result}
          onClose={drafts.clearResult}
        />
      )}
    </>
  );
}
