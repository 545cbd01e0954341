export const ENTITY_ICONS = {
  suppliers: 'truck-outline',
  customers: 'account-group-outline',
  items: 'cube-outline',
  bins: 'view-grid-outline',
  stock: 'warehouse',
  'reorder-points': 'chart-timeline-variant',
  boms: 'file-tree-outline',
  'purchase-orders': 'cart-arrow-down',
  'sales-orders': 'clipboard-text-outline',
  opportunities: 'handshake-outline',
  'rental-units': 'swap-horizontal',
  'tracking-numbers': 'map-marker-path',
};
