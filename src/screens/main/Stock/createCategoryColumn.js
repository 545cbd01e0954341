import {getValueLabels} from '../../../components/lists/columns.jsx';
import i18n from '../../../locales/i18n.js';

export function createCategoryColumn() {
  return {
    name: 'category',
    label: i18n.t('items:movements.category'),
    width: 140,
    valueLabels: getValueLabels('items:movements.categories'),
  };
}
