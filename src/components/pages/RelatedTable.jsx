import usePagedList from '../../hooks/records/usePagedList.js';
import QueryTable from './QueryTable.jsx';

const PAGE_SIZE = 8;

/** A table of the list route `url` on the page of another record. With `screen`, each row opens its record there. */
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
