import {useNavigation, useRoute} from '@react-navigation/native';
import {isString, omit, pick, pickBy} from 'es-toolkit';
import {useWindowDimensions} from 'react-native';
import {metrics} from '../../utils/theme.js';

/** Returns the names of the request params of one of a list's `filters`. */
export function listFilterParamNames({name, isDateRange}) {
  return isDateRange ? [`${name}From`, `${name}To`] : [name];
}

/**
 * Returns the list's view, which lives in the route's params and therefore in the browser's URL: `filter`
 * (the preset), `search`, `sort`, `columns`, and the params of `filters`.
 */
export default function useListView({columns, presets, filters, defaultSort}) {
  const navigation = useNavigation();
  const routeParams = useRoute().params ?? {};
  const hasRoom = useWindowDimensions().width >= metrics.largeWindowWidth;
  const filterNames = filters.flatMap(listFilterParamNames);
  const viewNames = ['filter', 'search', 'sort', 'columns', ...filterNames];
  const params = pickBy(
    pick(routeParams, viewNames),
    value => value && isString(value),
  );

  const preset =
    presets.find(({value}) => value === params.filter) ?? presets[0];
  const isKnownSort = columns.some(
    ({name, isSortable}) =>
      isSortable && [name, `-${name}`].includes(params.sort),
  );
  const chosenColumns = columns.filter(({name}) =>
    params.columns?.split(',').includes(name),
  );
  const replaceView = viewParams =>
    navigation.replaceParams({
      ...omit(routeParams, viewNames),
      ...pickBy(viewParams, Boolean),
    });

  return {
    params,
    preset,
    filterParams: pick(params, filterNames),
    sort: isKnownSort ? params.sort : (preset?.sort ?? defaultSort),
    columns:
      chosenColumns.length > 0
        ? chosenColumns
        : columns.filter(
            ({isHidden, isSecondary}) => !isHidden && (hasRoom || !isSecondary),
          ),
    replaceView,
    updateView: changes => replaceView({...params, ...changes}),
  };
}
