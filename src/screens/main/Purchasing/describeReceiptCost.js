import {formatPackName} from '@aisleworks/domain/common/packs.js';
import i18n from '../../../locales/i18n.js';

/** Returns the `field` and `label` of a receipt line's cost, which is per pack when it was ordered in packs. */
export function describeReceiptCost({packName}) {
  return packName
    ? {
        field: 'packCost',
        label: i18n.t('pricing:packs.packCost', {
          pack: formatPackName(packName),
        }),
      }
    : {field: 'unitCost', label: i18n.t('common:fields.unitCost')};
}
