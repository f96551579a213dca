export const operations = {
  inventory: 'Inventory',
  vacantBeds_one: '{{vacantCount}} of {{count}} bed vacant',
  vacantBeds_other: '{{vacantCount}} of {{count}} beds vacant',
};
