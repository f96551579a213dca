export const settings = {
  title: 'Settings',
  hint: 'Language, notifications and sign-out',
  language: 'Language',
  languages: { phone: 'Phone’s language', en: 'English', hi: 'हिन्दी' },
  notificationsSection: 'Notify me about',
  loadFailed: 'Could not load your notification choices',
  switches: {
    visits: { title: 'Visit requests', hint: 'Someone asks to see a property' },
    bookings: { title: 'Online bookings', hint: 'New and refused marketplace bookings' },
    notices: { title: 'Notices', hint: 'A tenant gives notice to leave' },
    tasks: { title: 'Tasks', hint: 'A task is given to you' },
    tickets: { title: 'Tickets', hint: 'A ticket is given to you' },
    comments: { title: 'Comments and replies', hint: 'Someone writes on one of your tickets' },
    email: {
      title: 'Also send e-mail',
      hint: 'Visit requests and online bookings reach you when the app is closed',
    },
  },
  resetCache: 'Reset saved data',
  resetCacheHint: 'Download everything again. Unsent changes are kept.',
  resetCacheTitle: 'Reset saved data?',
  resetCacheMessage:
    'The lists and photos saved on this phone will be deleted and downloaded again. Your unsent changes are kept.',
  resetCacheConfirm: 'Reset',
  resetCacheDone: 'Saved data was reset',
  resetCacheOffline: 'Connect to the internet first, so that your data can be downloaded again.',
  version: 'Roostdesk {{version}}',
};
