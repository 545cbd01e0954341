import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {filterBySearch} from '../../utils/search.js';
import SearchField from '../base/SearchField.jsx';
import LinePager from '../records/LinePager.jsx';
import QueryTable from './QueryTable.jsx';

const ROWS_PER_PAGE = 50;

/** A table of the lines in `query.data`. More than one page of them can be paged, and searched by item. */
export default function LineTable({query, emptyMessage, ...tableProps}) {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const [{index}, showLine] = useState({index: 0});
  const isPaged = query.data?.length > ROWS_PER_PAGE;
  const lines = isPaged
    ? filterBySearch(query.data, search, line => [
        line.sku,
        line.itemName,
        line.lotOrSerial,
      ])
    : query.data;
  const startIndex =
    index < lines?.length ? index - (index % ROWS_PER_PAGE) : 0;
  const pageLines = lines?.slice(startIndex, startIndex + ROWS_PER_PAGE);

  function changeSearch(text) {
    setSearch(text);
    showLine({index: 0});
  }

  return (
    <>
      {isPaged && (
        <View style={styles.controls}>
          <View style={styles.search}>
            <SearchField
              label={t('lines.search')}
              value={search}
              onChange={changeSearch}
            />
          </View>
          <LinePager
            page={{
              startIndex,
              endIndex: startIndex + pageLines.length,
              showLine,
            }}
            lineCount={lines.length}
          />
        </View>
      )}
      <QueryTable
        query={{...query, data: pageLines}}
        emptyMessage={isPaged ? t('noMatches') : emptyMessage}
        {...tableProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  search: {width: 320},
});
