import type * as en from '../en';

export const documents: typeof en.documents = {
  sharePdf: 'PDF भेजें',
  print: 'प्रिंट करें',
  failed: 'डॉक्यूमेंट नहीं बन पाया। फिर कोशिश करें।',
  footer: '{{date}} को Roostdesk से बनाया गया। इस पर दस्तखत की ज़रूरत नहीं है।',
  description: 'ब्योरा',
  receipt: {
    title: 'पेमेंट की रसीद',
    fileName: 'Receipt-{{number}}.pdf',
    receivedFrom: 'किससे मिला',
    paidOn: 'पेमेंट की तारीख',
    total: 'मिली रकम',
    voidedTotal: 'रद्द रकम',
    voided: 'रद्द। यह पेमेंट {{date}} को रद्द किया गया: {{reason}}',
  },
  exitStatement: {
    fileName: 'Exit-statement-{{date}}.pdf',
    completedBy: 'हिसाब किसने किया',
    deduction: 'कटौती: {{description}}',
    owed: 'चेक-आउट पर किरायेदार का बकाया',
  },
};
