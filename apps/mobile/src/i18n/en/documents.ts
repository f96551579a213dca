export const documents = {
  sharePdf: 'Share PDF',
  print: 'Print',
  failed: 'Could not prepare the document. Please try again.',
  footer: 'Made with Roostdesk on {{date}}. It needs no signature.',
  description: 'Description',
  receipt: {
    title: 'Payment receipt',
    fileName: 'Receipt-{{number}}.pdf',
    receivedFrom: 'Received from',
    paidOn: 'Paid on',
    total: 'Amount received',
    voidedTotal: 'Amount voided',
    voided: 'VOID. This payment was voided on {{date}}: {{reason}}',
  },
  exitStatement: {
    fileName: 'Exit-statement-{{date}}.pdf',
    completedBy: 'Settled by',
    deduction: 'Deduction: {{description}}',
    owed: 'Owed by tenant at exit',
  },
};
