import {useContext} from 'react';
import useLayout from '../../hooks/session/useLayout.js';
import SectionTitle from '../base/SectionTitle.jsx';
import CardList from '../layout/CardList.jsx';
import LineTable from './LineTable.jsx';
import QueryTable from './QueryTable.jsx';
import {PageSectionsContext} from './RecordPage.jsx';

/**
 * The lines of a RecordPage, from `records` or a `query`: a table of `columns` in a wide window, and a
 * virtualized `List` of `renderRecord` cards on a phone. `header` precedes them, and `empty` holds the
 * props of an EmptyState. Other props go to the `List`.
 */
export default function PageLines({
  title,
  records,
  query,
  columns,
  getKey,
  getRoute,
  header,
  empty,
  List = CardList,
  ...listProps
}) {
  const {isWide} = useLayout();
  const sections = useContext(PageSectionsContext);
  const Table = query?.loadNextPage ? QueryTable : LineTable;
  return isWide ? (
    <>
      {header}
      <Table
        title={title}
        query={query ?? {data: records}}
        columns={columns}
        getKey={getKey}
        getRoute={getRoute}
        emptyMessage={empty?.title}
      />
    </>
  ) : (
    <List
      records={records}
      query={query}
      getKey={getKey}
      empty={empty}
      header={
        <>
          {sections.header}
          {header}
          <SectionTitle>{title}</SectionTitle>
        </>
      }
      footer={sections.footer}
      {...listProps}
    />
  );
}
