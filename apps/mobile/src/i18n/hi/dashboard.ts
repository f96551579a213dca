import type * as en from '../en';

export const dashboard: typeof en.dashboard = {
  greeting: { morning: 'नमस्ते, {{name}}', afternoon: 'नमस्ते, {{name}}', evening: 'नमस्ते, {{name}}' },
  vacantBeds_one: '{{count}} बेड खाली',
  vacantBeds_other: '{{count}} बेड खाली',
  occupancy_one: '{{count}} बेड · {{percent}}% भरा',
  occupancy_other: '{{count}} बेड · {{percent}}% भरे',
  legend: {
    occupied: '{{count}} भरे',
    reserved: '{{count}} रिज़र्व',
    vacant: '{{count}} खाली',
    blocked: '{{count}} ब्लॉक',
  },
  setupTitle: 'अपने कमरे और बेड जोड़ें',
  setupMessage: 'जोड़ते ही खाली बेड मार्केटप्लेस पर दिखने लगते हैं।',
  overdueDues: 'लेट बकाया',
  duesPaid: '{{month}} की वसूली',
  ofBilled: 'कुल {{amount}} में से',
  paymentShortcut: 'पेमेंट',
  loadFailed: 'डैशबोर्ड लोड नहीं हुआ',
};
