import type * as en from '../en';

export const sync: typeof en.sync = {
  failedCount_one: '{{count}} बेड मार्केटप्लेस पर अपडेट नहीं हुआ',
  failedCount_other: '{{count}} बेड मार्केटप्लेस पर अपडेट नहीं हुए',
  retrying: 'मार्केटप्लेस को फिर से भेज रहे हैं',
  marketplace: 'मार्केटप्लेस',
  states: { pending: 'पेंडिंग', synced: 'सिंक हो गया', failed: 'नहीं गया, फिर भेजेंगे' },
};
