import i18n from '../../../locales/i18n.js';

export function describeAuthor({userName}) {
  return userName ?? i18n.t('home:history.administrator');
}

/** An update has no `changes` when its fields are untracked or hidden from the user. */
export function describeAction({action, changes}) {
  const hasUnlistedChanges = action === 'updated' && changes.length === 0;
  return i18n.t(`home:history.${hasUnlistedChanges ? 'unlisted' : action}`);
}
