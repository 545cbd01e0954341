/** The icon of each menu row, which its list repeats when it is empty. */
export const MENU_ICONS = {
  bins: 'view-grid-outline',
  map: 'map-outline',
  customers: 'account-tie-outline',
  suppliers: 'factory',
  priceLists: 'tag-multiple-outline',
  taxCodes: 'percent-outline',
  users: 'account-multiple-outline',
  warehouses: 'warehouse',
  company: 'office-building-outline',
};

export function createMenuEntry(section, name, screen) {
  return {
    section,
    screen,
    permission: 'manage',
    label: `manage:${name}.title`,
    description: `manage:${name}.description`,
    icon: MENU_ICONS[name],
  };
}
