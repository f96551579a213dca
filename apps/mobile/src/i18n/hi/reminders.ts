import type * as en from '../en';

export const reminders: typeof en.reminders = {
  remind: 'याद दिलाएँ',
  remindTenant: '{{name}} को याद दिलाएँ',
  remindAll: 'सभी लेट वालों को याद दिलाएँ',
  title: 'रिमाइंडर भेजें',
  step: 'रिमाइंडर {{number}}',
  stepOfTotal: 'रिमाइंडर {{number}} / {{total}}',
  lastOpened: 'पिछला रिमाइंडर: {{time}}',
  remindedToday: 'आज याद दिलाया',
  remindedOn: '{{date}} को याद दिलाया',
  tones: { friendly: 'नरमी से', firm: 'सख्ती से' },
  message: 'मैसेज',
  openWhatsApp: 'WhatsApp खोलें',
  skip: 'छोड़ें',
  chatWith: '{{name}} को WhatsApp करें',
  noWhatsApp: 'WhatsApp नहीं खुला। नंबर {{phoneNumber}} है।',
  notRecorded: 'रिमाइंडर खुल गया, पर उसका समय सेव नहीं हुआ।',
  pendingPayment: '{{amount}} का पेमेंट इस फ़ोन से भेजना बाकी है। रिमाइंडर में यह रकम नहीं माँगी गई है।',
  rejectedPayment:
    '{{amount}} का पेमेंट भरा गया था, पर सेव नहीं हुआ। याद दिलाने से पहले “बिना भेजे बदलाव” देखें।',
  duesChanged: 'आपके लिखते समय बकाया बदल गया।',
  rewrite: 'फिर से लिखें',
  finishedTitle: 'लिस्ट पूरी हो गई',
  finishedMessage_one: 'आपने {{count}} रिमाइंडर खोला।',
  finishedMessage_other: 'आपने {{count}} रिमाइंडर खोले।',
  text: {
    friendly: 'नमस्ते {{name}} जी, {{property}} की ओर से आपको बकाया रकम की याद दिला रहे हैं:',
    firm: 'नमस्ते {{name}} जी, {{property}} में आपकी यह रकम अब तक बकाया है। कृपया आज ही जमा करें:',
    due: '• {{name}}: {{amount}} (आखिरी तारीख {{date}})',
    total: 'कुल: {{amount}}',
    upi: 'UPI से {{upiId}} पर भेजें',
    closing: 'अगर आप पेमेंट कर चुके हैं, तो हमें बता दें। धन्यवाद।',
  },
};

export const upi: typeof en.upi = {
  showQr: 'UPI QR दिखाएँ',
  title: 'स्कैन करके पेमेंट करें',
  qrLabel: '{{upiId}} पर {{amount}} भेजने का UPI QR कोड',
  recordAfterwards: 'पहले देख लें कि पैसे आ गए हैं, फिर पेमेंट दर्ज करें।',
  missingTitle: 'अभी कोई UPI ID नहीं',
  missingMessage: 'मालिक या हेड “प्रॉपर्टी की सेटिंग” में {{property}} की UPI ID जोड़ सकते हैं।',
  addUpiId: 'UPI ID जोड़ें',
};

export const vacancies: typeof en.vacancies = {
  title: 'खाली बेड शेयर करें',
  message: 'मैसेज',
  share: 'शेयर करें',
  text: {
    heading: '{{property}}, {{city}} में बेड खाली हैं',
    genderPolicies: { male: 'पुरुषों के लिए', female: 'महिलाओं के लिए', any: 'पुरुषों और महिलाओं के लिए' },
    single_one: '• सिंगल कमरा: {{count}} बेड, {{rent}} महीना',
    single_other: '• सिंगल कमरा: {{count}} बेड, हर बेड {{rent}} महीना',
    shared_one: '• {{sharing}} शेयरिंग: {{count}} बेड, {{rent}} महीना',
    shared_other: '• {{sharing}} शेयरिंग: {{count}} बेड, हर बेड {{rent}} महीना',
    closing: 'देखने आने के लिए इस मैसेज का जवाब दें।',
  },
};
