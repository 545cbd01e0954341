import {CLAIM_STATUSES} from '@aisleworks/domain/features/warranties/claims.js';
import {pick} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  createStatusColumn,
  getValueLabels,
} from '../../../components/lists/columns.jsx';
import {
  createChoiceFilter,
  createCustomerFilter,
  createItemFilter,
  listDateRangeFilters,
} from '../../../components/lists/commonFilters.js';
import RecordListScreen from '../../../components/lists/RecordListScreen.jsx';
import {
  createStatusFilter,
  listStatusPresets,
} from '../../../components/lists/statusFilters.js';
import {CLAIMS_URL} from './claimRequests.js';
import NewClaimDialog from './NewClaimDialog.jsx';

export default function ClaimListScreen({route}) {
  const {t} = useTranslation('warranties');
  const [isCreating, setIsCreating] = useState(false);
  const lotParams = pick(route.params ?? {}, ['lotCode', 'lotItemId']);
  const cover = {
    name: 'isCovered',
    label: t('cover'),
    valueLabels: getValueLabels('warranties:covers'),
  };
  return (
    <>
      <RecordListScreen
        keepOffline
        title={t('title')}
        subtitle={lotParams.lotCode && t('lot', {code: lotParams.lotCode})}
        url={CLAIMS_URL}
        params={lotParams}
        searchLabel={t('search')}
        presets={[
          {value: 'all', label: t('common:all')},
          ...listStatusPresets(CLAIM_STATUSES, ['open']),
        ]}
        columns={[
          {name: 'number', type: 'code', width: 100, isSortable: true},
          {name: 'customerName', isSortable: true},
          {name: 'itemName', isSortable: true, isSecondary: true},
          {name: 'serial', width: 130, isSortable: true},
          {name: 'claimDate', type: 'date', isSortable: true},
          {...cover, width: 120},
          createStatusColumn(CLAIM_STATUSES),
          {name: 'note', label: t('fault'), width: 200, isHidden: true},
          {name: 'resolution', width: 200, isHidden: true},
          {name: 'storageNote', isHidden: true},
        ]}
        filters={[
          createStatusFilter(CLAIM_STATUSES),
          createChoiceFilter(cover),
          createCustomerFilter(),
          createItemFilter(),
          ...listDateRangeFilters('created'),
        ]}
        describeCount={values => t('count', values)}
        getRoute={({id}) => ['WarrantyClaim', {id}]}
        createPermission="handleClaims"
        createAction={{
          label: t('new.title'),
          onPress: () => setIsCreating(true),
        }}
        empty={{
          icon: 'shield-check-outline',
          title: t('empty'),
          message: t('emptyHint'),
        }}
      />
      {isCreating && <NewClaimDialog onClose={() => setIsCreating(false)} />}
    </>
  );
}
