import {compareBomLines} from '@aisleworks/domain/features/production/boms.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Badge from '../../../components/base/Badge.jsx';
import Card from '../../../components/base/Card.jsx';
import FilterChips from '../../../components/base/FilterChips.jsx';
import QuantityStrip from '../../../components/base/QuantityStrip.jsx';
import {LINE_ITEM_COLUMNS} from '../../../components/pages/itemColumns.js';
import {getItemRoute} from '../../../components/pages/itemRoutes.js';
import PageLines from '../../../components/pages/PageLines.jsx';
import {joinDetails} from '../../../utils/format.js';

const CHANGE_BADGES = {
  added: {tone: 'success', icon: 'plus'},
  removed: {tone: 'danger', icon: 'minus'},
  changed: {tone: 'warning', icon: 'swap-horizontal'},
};

/** The differences between `bom` and another of `revisions` (newest first), by default the previous one. */
export default function BomComparison({bom, revisions}) {
  const {t} = useTranslation('production');
  const [baseId, setBaseId] = useState(null);
  const otherRevisions = revisions.filter(({id}) => id !== bom.id);
  const base =
    otherRevisions.find(({id}) => id === baseId) ??
    otherRevisions.find(({revision}) => revision < bom.revision) ??
    otherRevisions.at(-1);

  const renderBadge = change => (
    <Badge label={t(`bom.changes.${change}`)} {...CHANGE_BADGES[change]} />
  );

  function renderLine({itemName, sku, uom, change, oldQty, newQty}) {
    return (
      <Card
        title={itemName}
        subtitle={joinDetails(sku, uom)}
        trailing={renderBadge(change)}>
        <QuantityStrip
          values={[
            [t('bom.revision', {revision: base.revision}), oldQty],
            [t('bom.revision', {revision: bom.revision}), newQty],
          ]}
        />
      </Card>
    );
  }

  return (
    <PageLines
      title={t('components')}
      columns={[
        ...LINE_ITEM_COLUMNS,
        {name: 'status', width: 110, render: line => renderBadge(line.change)},
        {
          name: 'oldQty',
          label: t('bom.revision', {revision: base.revision}),
          type: 'number',
        },
        {
          name: 'newQty',
          label: t('bom.revision', {revision: bom.revision}),
          type: 'number',
        },
      ]}
      getRoute={line => getItemRoute({itemId: line.componentItemId})}
      records={compareBomLines(base.lines, bom.lines)}
      getKey={line => line.componentItemId}
      renderRecord={renderLine}
      header={
        <FilterChips
          options={otherRevisions.map(({id, revision}) => ({
            value: id,
            label: t('bom.against', {revision}),
          }))}
          value={base.id}
          onChange={setBaseId}
        />
      }
      empty={{icon: 'equal', title: t('bom.noChanges')}}
    />
  );
}
