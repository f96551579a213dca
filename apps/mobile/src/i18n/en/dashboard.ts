export const dashboard = {
  greeting: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  vacantBeds_one: '{{count}} vacant bed',
  vacantBeds_other: '{{count}} vacant beds',
  occupancy_one: '{{count}} bed · {{percent}}% occupied',
  occupancy_other: '{{count}} beds · {{percent}}% occupied',
  legend: {
    occupied: '{{count}} occupied',
    reserved: '{{count}} reserved',
    vacant: '{{count}} vacant',
    blocked: '{{count}} blocked',
  },
  setupTitle: 'Add your rooms and beds',
  setupMessage: 'Vacant beds appear on the marketplace as soon as you add them.',
  overdueDues: 'Overdue dues',
  duesPaid: '{{month}} dues paid',
  ofBilled: 'of {{amount}}',
  paymentShortcut: 'Payment',
  loadFailed: 'Could not load the dashboard',
};
