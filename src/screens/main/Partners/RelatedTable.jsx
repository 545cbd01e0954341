import QueryTable from '../../../components/pages/QueryTable.jsx';
import usePagedList from '../../../hooks/records/usePagedList.js';

const PAGE_SIZE = 8;

/** A table of the list route `url` for one partner. With `screen`, each row opens its record there. */
export default function RelatedTable({url, params, screen, ...tableProps}) {
  const query = usePagedList(url, {
    params: {...params, limit: PAGE_SIZE},
    keepsPreviousResult: false,
  });
  return (
    <QueryTable
      query={query}
      getRoute={({id}) => [screen, {id}]}
      {...tableProps}
    />
  );
}
