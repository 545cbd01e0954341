import {listRoles} from '@aisleworks/domain/common/roles.js';
import i18n from '../locales/i18n.js';

export function describeRoles(user) {
  return listRoles(user)
    .map(role => i18n.t(`common:roles.${role}`))
    .join(', ');
}
