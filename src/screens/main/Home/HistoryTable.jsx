import {useTranslation} from 'react-i18next';
import QueryTable from '../../../components/pages/QueryTable.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {formatChange} from '../../../utils/fieldValues.js';
import {describeAction, describeAuthor} from './historyEntries.js';

/** Returns one row per change. Only an entry's first row has its time, author and version. */
function listRows(entry, currency) {
  const heading = {
    version: entry.version,
    createdAt: entry.createdAt,
    userName: describeAuthor(entry),
  };
  const changes =
    entry.changes.length > 0
      ? entry.changes.map(change => formatChange(change, currency))
      : [{label: describeAction(entry)}];
  return changes.map((change, index) => ({
    ...change,
    ...(index === 0 && heading),
    id: `${entry.id}|${index}`,
  }));
}

/** The entries of a record's history `query`, for a wide window. */
export default function HistoryTable({query}) {
  const {t} = useTranslation('home', {keyPrefix: 'history'});
  const {currency} = useWarehouse().company;
  const columns = [
    {name: 'version', type: 'code', width: 70, minWidth: 70},
    {name: 'createdAt', type: 'timestamp'},
    {name: 'userName'},
    ...['label', 'oldText', 'newText'].map(name => ({name, width: 240})),
  ];
  return (
    <QueryTable
      wrapsText
      query={{
        ...query,
        data: query.data?.flatMap(entry => listRows(entry, currency)),
      }}
      columns={columns.map(column => ({
        ...column,
        label: t(`columns.${column.name}`),
      }))}
      emptyMessage={t('empty')}
    />
  );
}
