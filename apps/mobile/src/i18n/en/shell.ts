export const shell = {
  tabs: {
    home: 'Home',
    tenants: 'Tenants',
    payments: 'Payments',
    operations: 'Operations',
    myTasks: 'My tasks',
    myTickets: 'My tickets',
    more: 'More',
  },
  switchProperty: '{{title}}, {{scopeName}}. Switch property',
  businessSection: 'Business',
  deviceSection: 'This phone',
  properties: 'Properties',
};
