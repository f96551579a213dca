import type * as en from '../en';

export const corrections: typeof en.corrections = {
  balance: 'बाकी रकम',
  payments: 'पेमेंट',
  paymentsLoadFailed: 'पेमेंट लोड नहीं हुए',
  noPayments: 'अभी कोई पेमेंट नहीं',
  waitingForPayments_one: 'इस किरायेदार का {{count}} पेमेंट अभी सेव नहीं हुआ है। पहले उसे भेजें।',
  waitingForPayments_other: 'इस किरायेदार के {{count}} पेमेंट अभी सेव नहीं हुए हैं। पहले उन्हें भेजें।',
  systemModes: { opening_balance: 'पहले से जमा', advance_adjustment: 'एडवांस से' },
  waive: 'माफ़ करें',
  waiveTitle: 'बकाया माफ़ करें',
  waiveAmount: '{{amount}} माफ़ करें',
  waiveHint: 'किरायेदार को यह रकम नहीं देनी होगी। माफ़ी वापस नहीं ली जा सकती।',
  waived: '{{name}} के {{amount}} माफ़ किए',
  paymentTitle: 'पेमेंट',
  paymentLoadFailed: 'यह पेमेंट लोड नहीं हुआ',
  paidFor: 'किस लिए',
  referenceNumber: 'रेफ़रेंस',
  receiptNumber: 'रसीद नंबर',
  recordedBy: 'किसने दर्ज किया',
  recordedAt: 'कब दर्ज हुआ',
  voidPayment: 'पेमेंट रद्द करें',
  voidHint: '{{amount}} अब जमा नहीं गिने जाएँगे। रिकॉर्ड रहेगा और उस पर रद्द लिखा होगा।',
  voidAdjustmentHint: '{{amount}} फिर से बकाया हो जाएँगे और किरायेदार के रिफ़ंड में जुड़ जाएँगे।',
  voided: 'रद्द',
  paymentVoided: 'पेमेंट रद्द हो गया',
  voidedBecause: '{{name}} ने {{date}} को रद्द किया: {{reason}}',
  addRent: '{{month}} का किराया जोड़ें',
  addRentOffer: 'पहले दे रहे हैं?',
};

export const transfers: typeof en.transfers = {
  title: 'बेड बदलें',
  newBed: 'नया बेड',
  bedHint: 'शिफ़्ट करने के लिए खाली बेड चुनें, या अदला-बदली के लिए दूसरे किरायेदार का बेड।',
  rentUnchanged: 'किराया, एडवांस और बकाया नहीं बदलेंगे। किराया बदलना हो तो बुकिंग बदलें।',
  move: 'शिफ़्ट करें',
  swap: 'अदला-बदली करें',
  route: '{{from}} से {{to}} में',
  moved: '{{name}} को {{bed}} में शिफ़्ट किया',
};

export const cancellations: typeof en.cancellations = {
  title: 'बुकिंग कैंसिल करें',
  menuHint: 'जब किरायेदार रहने ही न आए',
  effect: '{{bed}} खाली हो जाएगा। इसे वापस नहीं लिया जा सकता।',
  effectWithDues:
    '{{bed}} खाली हो जाएगा और {{amount}} का बकाया माफ़ होगा। इसे वापस नहीं लिया जा सकता।',
  reasonExample: 'आए नहीं, प्लान बदल गया',
  exceedsReceived: 'यह मिले हुए {{amount}} से ज़्यादा है',
  checkedInWarning:
    '{{name}} का चेक-इन हो चुका है। अगर वे यहाँ रहे हैं, तो इसकी जगह नोटिस और चेक-आउट दर्ज करें।',
  needsPermission: 'चेक-इन और पेमेंट हो चुका है, इसलिए मालिक या हेड ही कैंसिल कर सकते हैं।',
  received: 'मिली रकम',
  returned: 'लौटाए',
  refund: 'लौटाई गई रकम',
  kept: 'आपके पास बचे',
  cancelled: 'बुकिंग कैंसिल हो गई',
  summary: '{{date}} को कैंसिल हुई: {{reason}}',
  summaryWithRefund: '{{date}} को कैंसिल हुई और {{amount}} लौटाए: {{reason}}',
};
