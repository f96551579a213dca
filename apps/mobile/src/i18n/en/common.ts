export const common = {
  appName: 'Roostdesk',
  add: 'Add',
  all: 'All',
  allProperties: 'All properties',
  amount: 'Amount',
  back: 'Back',
  bed: 'Bed',
  bedCount_one: '{{count}} bed',
  bedCount_other: '{{count}} beds',
  call: 'Call {{name}}',
  cancel: 'Cancel',
  close: 'Close',
  continue: 'Continue',
  date: 'Date',
  discard: 'Discard',
  done: 'Done',
  goBack: 'Go back',
  loading: 'Loading',
  moreActions: 'More actions',
  nextMonth: 'Next month',
  phone: 'Phone',
  previousMonth: 'Previous month',
  reason: 'Reason',
  retry: 'Retry',
  roles: { owner: 'Owner', head: 'Head', manager: 'Manager', staff: 'Staff' },
  save: 'Save',
  saveChanges: 'Save changes',
  search: 'Search',
  seeAll: 'See all',
  showEarlier: 'Show earlier',
  tenant: 'Tenant',
  today: 'Today',
  tomorrow: 'Tomorrow',
  tryAgain: 'Try again',
  view: 'View',
  yesterday: 'Yesterday',
};

/** Patterns for date-fns. */
export const datePatterns = {
  withYear: 'd MMM yyyy',
  monthAndYear: 'MMM yyyy',
  withoutYear: 'd MMM',
};

export const times = {
  lateNight: '{{time}} am',
  morning: '{{time}} am',
  afternoon: '{{time}} pm',
  evening: '{{time}} pm',
  night: '{{time}} pm',
};

export const errors = {
  cannotCall: 'This phone cannot make calls. The number is {{phoneNumber}}.',
  forbidden: 'Your role does not allow this.',
  unexpected: 'Something went wrong. Please try again.',
  unreachable: 'Could not reach the server. Check your connection and try again.',
};

export const forms = {
  choose: 'Choose',
  chooseDate: 'Choose a date',
  discardTitle: 'Discard your changes?',
  discardMessage: 'What you entered has not been saved.',
  keepEditing: 'Keep editing',
  needsConnection:
    'This needs internet. What you entered will stay here until you are back online.',
  noOptions: 'Nothing to choose from',
};

export const states = {
  checkConnection: 'Check your connection and try again.',
  clearFilter: 'Clear filter',
  listIncomplete: 'The rest of this list needs an internet connection.',
  noMatchTitle: 'No matches',
  noMatchMessage: 'Nothing fits this filter right now.',
  offline: 'No internet. Last updated {{time}}.',
  offlineWithChanges_one:
    'No internet. {{count}} change will be sent later. Last updated {{time}}.',
  offlineWithChanges_other:
    'No internet. {{count}} changes will be sent later. Last updated {{time}}.',
  refreshFailed: 'Could not refresh. Last updated {{time}}.',
  serverProblem: 'The server had a problem. Try again in a moment.',
  unavailableTitle: 'Not available',
  unavailableMessage: 'This was removed, or you no longer have access to it.',
};

export const validation = {
  amountAboveZero: 'Enter an amount above ₹0',
  amountFormat: 'Enter an amount like 9,000 or 9000.50',
  amountTooLarge: 'Enter {{amount}} or less',
  email: 'Enter an e-mail address like name@example.com',
  futureDate: 'Choose today or an earlier date',
  integerRange: 'Enter a number from {{minimum}} to {{maximum}}',
  phone: 'Enter a 10-digit phone number',
  required: 'This cannot be empty',
  selection: 'Choose one',
  tooLong: 'Use {{maxLength}} characters or fewer',
};
