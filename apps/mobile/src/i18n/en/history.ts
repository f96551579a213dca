export const history = {
  title: 'History',
  loadFailed: 'Could not load the history',
  by: 'by {{name}}',
  booked: 'Booking made',
  bookedOnline: 'Booked on the marketplace',
  checkedIn: 'Checked in',
  updated: 'Booking edited',
  rentChanged: 'Rent changed to {{amount}}',
  chargeAdded: '{{amount}} charged for {{description}}',
  payments: {
    cash: '{{amount}} received in cash',
    upi: '{{amount}} received by UPI',
    bank: '{{amount}} received by bank transfer',
    card: '{{amount}} received by card',
    opening_balance: '{{amount}} advance already held',
    advance_adjustment: '{{amount}} paid from the advance',
  },
};
