import i18n from '../../../locales/i18n.js';

/** Returns the name of an accounting export's format, or of a statement. */
export function describeExport({format, family}) {
  return format
    ? i18n.t(`exchange:accounting.${format}`)
    : i18n.t(`accounting:families.${family}.statement`);
}
