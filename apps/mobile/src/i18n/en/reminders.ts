export const reminders = {
  remind: 'Remind',
  remindTenant: 'Remind {{name}}',
  remindAll: 'Remind all overdue',
  title: 'Send a reminder',
  step: 'Reminder {{number}}',
  stepOfTotal: 'Reminder {{number}} of {{total}}',
  lastOpened: 'Last reminder: {{time}}',
  remindedToday: 'Reminded today',
  remindedOn: 'Reminded {{date}}',
  tones: { friendly: 'Friendly', firm: 'Firm' },
  message: 'Message',
  openWhatsApp: 'Open WhatsApp',
  skip: 'Skip',
  chatWith: 'WhatsApp {{name}}',
  noWhatsApp: 'Could not open WhatsApp. The number is {{phoneNumber}}.',
  notRecorded: 'The reminder opened, but its time could not be saved.',
  pendingPayment:
    'A payment of {{amount}} is waiting to be sent from this phone. The reminder counts it as paid.',
  rejectedPayment:
    'A payment of {{amount}} was entered but not saved. Check Unsent changes before you remind.',
  duesChanged: 'The dues changed while you were editing.',
  rewrite: 'Rewrite',
  finishedTitle: 'That was everyone',
  finishedMessage_one: 'You opened {{count}} reminder.',
  finishedMessage_other: 'You opened {{count}} reminders.',
  text: {
    friendly: 'Hello {{name}}, a gentle reminder from {{property}} about your dues:',
    firm: 'Hello {{name}}, these dues at {{property}} are still unpaid. Please clear them today:',
    due: '• {{name}}: {{amount}} (due {{date}})',
    total: 'Total: {{amount}}',
    upi: 'Pay by UPI to {{upiId}}',
    closing: 'If you have already paid, please let us know. Thank you.',
  },
};

export const upi = {
  showQr: 'Show UPI QR',
  title: 'Scan to pay',
  qrLabel: 'UPI QR code to pay {{amount}} to {{upiId}}',
  recordAfterwards: 'Check that the money has reached you, then record the payment.',
  missingTitle: 'No UPI ID yet',
  missingMessage: 'An owner or head can add the UPI ID of {{property}} in Edit property.',
  addUpiId: 'Add UPI ID',
};

export const vacancies = {
  title: 'Share vacant beds',
  message: 'Message',
  share: 'Share',
  text: {
    heading: 'Beds available at {{property}}, {{city}}',
    genderPolicies: { male: 'For men', female: 'For women', any: 'For men and women' },
    single_one: '• Single room: {{count}} bed at {{rent}} a month',
    single_other: '• Single room: {{count}} beds at {{rent}} a month',
    shared_one: '• {{sharing}}-sharing: {{count}} bed at {{rent}} a month',
    shared_other: '• {{sharing}}-sharing: {{count}} beds at {{rent}} a month',
    closing: 'Reply to this message to book a visit.',
  },
};
