import useRouteSearch from '../../hooks/records/useRouteSearch.js';
import SearchField from '../base/SearchField.jsx';

/** Holds the typed text, so that a keystroke does not render the list. */
export default function ListSearchField({label}) {
  const [text, setText] = useRouteSearch();
  return <SearchField label={label} value={text} onChange={setText} />;
}
