import type * as en from '../en';

export const shell: typeof en.shell = {
  tabs: {
    home: 'होम',
    tenants: 'किरायेदार',
    payments: 'पेमेंट',
    operations: 'कामकाज',
    myTasks: 'मेरे काम',
    myTickets: 'शिकायतें',
    more: 'मेन्यू',
  },
  switchProperty: '{{title}}, {{scopeName}}। दूसरी प्रॉपर्टी चुनें',
  businessSection: 'बिज़नेस',
  deviceSection: 'यह फ़ोन',
  properties: 'प्रॉपर्टी',
};
