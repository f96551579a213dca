import type * as en from '../en';

export const work: typeof en.work = {
  room: 'कमरा',
  asset: 'सामान',
  assignTo: 'किसे सौंपें',
  assignedTo: 'किसे सौंपा',
  unassigned: 'किसी को नहीं',
  none: 'कोई नहीं',
  notLoaded: 'लोड नहीं हुआ',
  optionsLoadFailed: 'यह लिस्ट लोड नहीं हुई।',
};
