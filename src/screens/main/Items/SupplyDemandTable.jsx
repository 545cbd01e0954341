import {useTranslation} from 'react-i18next';
import AppText from '../../../components/base/AppText.jsx';
import Badge from '../../../components/base/Badge.jsx';
import StatusBadge from '../../../components/base/StatusBadge.jsx';
import QueryTable from '../../../components/pages/QueryTable.jsx';
import useLayout from '../../../hooks/session/useLayout.js';
import useRouteBuilder from '../../../hooks/session/useRouteBuilder.js';
import {
  formatDate,
  formatQty,
  formatQtyChange,
  joinDetails,
} from '../../../utils/format.js';
import {tones} from '../../../utils/theme.js';
import {getOrderScreen} from './getOrderScreen.js';

/** The rows of `query`, which reads an item's projection. */
export default function SupplyDemandTable({query}) {
  const {t} = useTranslation('items', {keyPrefix: 'projection'});
  const buildRoute = useRouteBuilder();
  const {isWide} = useLayout();
  const {rows, rowCount} = query.data ?? {};

  function renderProjectedQty({projectedQty}) {
    const text = formatQty(projectedQty).replace('-', '−');
    return isWide && projectedQty < 0 ? (
      <AppText color={tones.danger.text}>{text}</AppText>
    ) : (
      text
    );
  }

  function renderStatus({status, qtyShort}) {
    if (qtyShort === undefined) {
      return status && <StatusBadge status={status} />;
    }
    return qtyShort > 0 ? (
      <Badge
        tone="danger"
        numberOfLines={1}
        icon="arrow-down"
        label={t('short', {qty: formatQty(qtyShort)})}
      />
    ) : (
      <Badge tone="success" icon="check" label={t('reserved')} />
    );
  }

  return (
    <QueryTable
      title={t('changes')}
      query={{...query, data: rows}}
      initialRowCount={10}
      columns={[
        {
          name: 'date',
          width: 200,
          render: ({date, dueDate}) =>
            joinDetails(
              formatDate(dueDate ?? date),
              dueDate ? dueDate < date && t('late') : t('undated'),
            ),
        },
        {
          name: 'number',
          label: t('document'),
          type: 'code',
          render: ({number, refType}) => number ?? t(`kinds.${refType}`),
        },
        {name: 'partnerName', label: t('partner'), width: 190},
        {
          name: 'status',
          width: 130,
          minWidth: 120,
          render: renderStatus,
        },
        {
          name: 'qtyChange',
          label: t('change'),
          type: 'number',
          width: 100,
          render: ({qtyChange}) => formatQtyChange(qtyChange),
        },
        {
          name: 'projectedQty',
          label: t('projected'),
          type: 'number',
          width: 100,
          render: renderProjectedQty,
        },
      ]}
      getRoute={({refType, refId}) =>
        refId && buildRoute(getOrderScreen(refType), {id: refId})
      }
      emptyMessage={t('empty')}
      footer={
        rowCount > rows?.length && (
          <AppText variant="caption">
            {t('truncated', {shownCount: rows.length, rowCount})}
          </AppText>
        )
      }
    />
  );
}
