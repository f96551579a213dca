import type * as en from '../en';

export const operations: typeof en.operations = {
  inventory: 'कमरे और सामान',
  vacantBeds_one: '{{count}} में से {{vacantCount}} बेड खाली',
  vacantBeds_other: '{{count}} में से {{vacantCount}} बेड खाली',
  assetCount_one: '{{count}} चीज़',
  assetCount_other: '{{count}} चीज़ें',
  outOfServiceCount: '{{count}} बंद',
  work: 'काम',
  toDoCount: '{{count}} बाकी',
  overdueCount: '{{count}} लेट',
  openCount: '{{count}} बाकी',
  highCount: '{{count}} अर्जेंट',
  countsLoadFailed: 'आज की गिनती लोड नहीं हुई',
  teamToday: 'आज टीम का काम',
  doneOfTotal: '{{totalCount}} में से {{doneCount}}',
  skippedCount: '{{count}} छोड़े',
  showMore: 'और दिखाएँ',
  teamEmptyMessage: 'साफ़-सफ़ाई या मेंटेनेंस में काम तय करें।',
  teamLoadFailed: 'टीम का काम लोड नहीं हुआ',
};
