import HeaderSearch from './HeaderSearch.jsx';
import SearchScreen from './SearchScreen.jsx';

const permission = 'lookup';

export default {
  screens: [{name: 'Search', component: SearchScreen, permission}],
  headerItems: [{component: HeaderSearch, permission}],
};
