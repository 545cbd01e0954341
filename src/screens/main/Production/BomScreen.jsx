import {MAX_PAGE_SIZE} from '@aisleworks/domain/common/limits.js';
import {useNavigation} from '@react-navigation/native';
import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';
import ButtonRow from '../../../components/base/ButtonRow.jsx';
import FilterChips from '../../../components/base/FilterChips.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import Notice from '../../../components/base/Notice.jsx';
import StatusBadge from '../../../components/base/StatusBadge.jsx';
import RecordPage from '../../../components/pages/RecordPage.jsx';
import {buildItemLink} from '../../../components/pages/subjects.js';
import RecordActions from '../../../components/records/RecordActions.jsx';
import RecordLoader from '../../../components/records/RecordLoader.jsx';
import useLayout from '../../../hooks/session/useLayout.js';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {formatTimestamp, joinDetails} from '../../../utils/format.js';
import BomComparison from './BomComparison.jsx';
import BomFooter from './BomFooter.jsx';
import BomTree from './BomTree.jsx';
import WhereUsedList from './WhereUsedList.jsx';

const LINES_BY_VIEW = {
  tree: BomTree,
  comparison: BomComparison,
  whereUsed: WhereUsedList,
};

function RevisionActions({bom, revisions}) {
  const {t} = useTranslation('production');
  const navigation = useNavigation();
  const {isPermitted} = useSession();
  const {isWide} = useLayout();
  const showRevision = revisionId => navigation.setParams({revisionId});
  const Row = isWide ? ButtonRow : Fragment;
  return (
    <Row>
      {revisions.length > 1 && (
        <FilterChips
          options={revisions.map(({id, revision, status}) => ({
            value: id,
            label: joinDetails(revision, t(`common:status.${status}`)),
          }))}
          value={bom.id}
          onChange={showRevision}
        />
      )}
      {isPermitted('manage') && (
        <RecordActions
          url="/bom-revisions"
          record={bom}
          name={t('bom.revision', {revision: bom.revision})}
          deleteMessage={bom.status === 'draft' && t('deleteMessage')}
          onDeleted={() => showRevision(undefined)}
        />
      )}
    </Row>
  );
}

/** Returns the RecordPage props that describe the revision `bom`. */
function describeRevision(t, bom, revisions) {
  return {
    caption: joinDetails(
      t('bom.revision', {revision: bom.revision}),
      t('bom.componentCount', {count: bom.lines.length}),
      bom.releasedAt &&
        t('bom.releasedAt', {time: formatTimestamp(bom.releasedAt)}),
    ),
    badge: <StatusBadge status={bom.status} />,
    details: <KeyValueRow label={t('common:fields.note')} value={bom.note} />,
    secondaryActions: <RevisionActions bom={bom} revisions={revisions} />,
  };
}

function Bom({itemId, revisionId, revisions}) {
  const {t} = useTranslation('production');
  const {isPermitted} = useSession();
  const item = useWarehouse().state.get('items', itemId);
  const [selectedView, setSelectedView] = useState(null);
  const views = [
    'tree',
    ...(revisions.length > 1 ? ['comparison'] : []),
    'whereUsed',
  ];
  const view = views.includes(selectedView) ? selectedView : 'tree';
  const bom =
    revisions.find(({id}) => id === revisionId) ??
    revisions.find(({status}) => status === 'released') ??
    revisions[0];
  const Lines = bom ? LINES_BY_VIEW[view] : WhereUsedList;
  return (
    <RecordPage
      title={t('bom.title')}
      subtitle={joinDetails(item?.sku, item?.name)}
      toolbar={
        bom && (
          <FilterChips
            options={views.map(value => ({
              value,
              label: t(`bom.views.${value}`),
            }))}
            value={view}
            onChange={setSelectedView}
          />
        )
      }
      subject={item && buildItemLink(item)}
      notices={
        !bom && (
          <Notice
            tone="neutral"
            title={t('bom.none')}
            message={t('bom.emptyMessage')}
          />
        )
      }
      {...(bom && describeRevision(t, bom, revisions))}
      actions={
        isPermitted('manage') && <BomFooter itemId={itemId} bom={bom} />
      }>
      <Lines key={bom?.id} itemId={itemId} bom={bom} revisions={revisions} />
    </RecordPage>
  );
}

export default function BomScreen({route}) {
  const {t} = useTranslation('production');
  const {itemId, revisionId} = route.params ?? {};
  return (
    <RecordLoader
      title={t('bom.title')}
      url={`/items/${itemId}/bom-revisions`}
      params={{limit: MAX_PAGE_SIZE}}>
      {({data}) => (
        <Bom itemId={itemId} revisionId={revisionId} revisions={data} />
      )}
    </RecordLoader>
  );
}
