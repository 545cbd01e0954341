import {MAX_PAGE_SIZE} from '@aisleworks/domain/common/limits.js';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../../components/base/AppText.jsx';
import Card from '../../../components/base/Card.jsx';
import FilterChips from '../../../components/base/FilterChips.jsx';
import Notice from '../../../components/base/Notice.jsx';
import SectionTitle from '../../../components/base/SectionTitle.jsx';
import StatusBadge from '../../../components/base/StatusBadge.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import RecordActions from '../../../components/records/RecordActions.jsx';
import RecordLoader from '../../../components/records/RecordLoader.jsx';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {formatTimestamp, joinDetails} from '../../../utils/format.js';
import BomComparison from './BomComparison.jsx';
import BomFooter from './BomFooter.jsx';
import BomTree from './BomTree.jsx';
import WhereUsedList from './WhereUsedList.jsx';

function RevisionCard({bom, revisions}) {
  const {t} = useTranslation('production');
  const navigation = useNavigation();
  const {isPermitted} = useSession();
  const name = t('bom.revision', {revision: bom.revision});
  const showRevision = revisionId => navigation.setParams({revisionId});
  return (
    <Card
      title={name}
      subtitle={joinDetails(
        t('bom.componentCount', {count: bom.lines.length}),
        bom.releasedAt &&
          t('bom.releasedAt', {time: formatTimestamp(bom.releasedAt)}),
      )}
      trailing={<StatusBadge status={bom.status} />}>
      {bom.note ? <AppText>{bom.note}</AppText> : null}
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
          name={name}
          deleteMessage={bom.status === 'draft' && t('deleteMessage')}
          onDeleted={() => showRevision(undefined)}
        />
      )}
    </Card>
  );
}

function BomView({view, itemId, bom, revisions}) {
  const {t} = useTranslation('production');
  if (view === 'whereUsed' || !bom) {
    return (
      <WhereUsedList
        itemId={itemId}
        header={
          !bom && (
            <>
              <Notice
                tone="neutral"
                title={t('bom.none')}
                message={t('bom.emptyMessage')}
              />
              <SectionTitle>{t('bom.views.whereUsed')}</SectionTitle>
            </>
          )
        }
      />
    );
  }
  const List = view === 'comparison' ? BomComparison : BomTree;
  return (
    <List
      key={bom.id}
      bom={bom}
      revisions={revisions}
      header={<RevisionCard bom={bom} revisions={revisions} />}
    />
  );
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
  return (
    <Screen
      hasList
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
      footer={isPermitted('manage') && <BomFooter itemId={itemId} bom={bom} />}>
      <BomView view={view} itemId={itemId} bom={bom} revisions={revisions} />
    </Screen>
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
