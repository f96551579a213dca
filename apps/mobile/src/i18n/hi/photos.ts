import type * as en from '../en';

export const photos: typeof en.photos = {
  photo: 'फ़ोटो',
  optionalPhoto: 'फ़ोटो (ज़रूरी नहीं)',
  sources: { camera: 'कैमरा', library: 'गैलरी' },
  view: 'फ़ोटो देखें',
  remove: 'फ़ोटो हटाएँ',
  loadFailed: 'यह फ़ोटो लोड नहीं हुई।',
  pickFailed: 'यह फ़ोटो नहीं खुली। दूसरी चुनें।',
  permissionDenied: 'फ़ोटो के लिए कैमरे की इजाज़त चाहिए।',
  enableInSettings: 'सेटिंग में चालू करें',
};
