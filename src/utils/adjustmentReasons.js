import i18n from '../locales/i18n.js';

/** Returns the company's lists of adjustment reasons, with the built-in ones for a list that was never edited. */
export function getAdjustmentReasons({
  stockAdditionReasons,
  stockRemovalReasons,
}) {
  const getDefaults = screenName =>
    i18n.t(`inventory:${screenName}.reasons`, {returnObjects: true});
  return {
    stockAdditionReasons: stockAdditionReasons ?? getDefaults('AddStock'),
    stockRemovalReasons: stockRemovalReasons ?? getDefaults('RemoveStock'),
  };
}
