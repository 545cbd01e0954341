import CellInput from './CellInput.jsx';

/** The item search of the entry row, or of the line at `index` while it has no item. */
export default function SearchCell({index, handlers, ...props}) {
  return (
    <CellInput
      onFocus={() => handlers.setSearchIndex(index)}
      onBlur={() =>
        handlers.setSearchIndex(current => (current === index ? null : current))
      }
      onChangeText={text => handlers.changeSearch(index, text)}
      onKeyPress={event => handlers.handleSearchKey(event, index)}
      onSubmitEditing={handlers.submitSearch}
      {...props}
    />
  );
}
