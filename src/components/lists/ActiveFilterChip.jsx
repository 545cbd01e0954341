import {omit} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {formatDate} from '../../utils/format.js';
import Chip from '../base/Chip.jsx';
import {useFilterValueLabel} from './FilterDialog.jsx';
import {listFilterParamNames} from './useListView.js';

/** Names the value that the view has for `filter`, if any. Pressing it removes that filter. */
export default function ActiveFilterChip({view, filter}) {
  const {t} = useTranslation('lists');
  const names = listFilterParamNames(filter);
  const values = names.map(name => view.params[name]);
  const valueLabel = useFilterValueLabel(filter, values[0]);
  if (!values.some(Boolean)) {
    return null;
  }

  const [from, to] = filter.isDateRange ? values.map(formatDate) : [];
  const rangeKey = (!from && 'until') || (to ? 'between' : 'since');
  const label = `${filter.label}: ${filter.isDateRange ? t(`range.${rangeKey}`, {from, to}) : (valueLabel ?? '…')}`;
  return (
    <Chip
      icon="close"
      label={label}
      aria-label={t('removeFilter', {label})}
      onPress={() => view.replaceView(omit(view.params, names))}
    />
  );
}
