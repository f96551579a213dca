import type * as en from '../en';

export const search: typeof en.search = {
  inputLabel: 'नाम, फ़ोन या कमरे से खोजें',
  placeholder: 'नाम, फ़ोन या कमरा',
  clear: 'खोज मिटाएँ',
  promptTitle: 'कुछ भी खोजें',
  promptMessage: '{{property}} के किरायेदार, कमरे, विज़िटर, शिकायतें और सामान।',
  promptMessageAll: 'आपकी सभी प्रॉपर्टी के किरायेदार, कमरे, विज़िटर, शिकायतें और सामान।',
  groups: {
    tenants: 'किरायेदार',
    rooms: 'कमरे',
    visits: 'विज़िटर',
    tickets: 'शिकायतें',
    assets: 'सामान',
  },
  noMatchTitle: 'कुछ नहीं मिला',
  noMatchMessage: 'स्पेलिंग देख लें, या फ़ोन नंबर के कम से कम 4 अंक डालें।',
  hasMore: 'ये शुरू के नतीजे हैं। छाँटने के लिए और लिखें।',
  offline: 'इंटरनेट नहीं है। सिर्फ़ इस फ़ोन में सेव किरायेदारों में खोज रहे हैं।',
  failed: 'खोज काम नहीं कर रही। सिर्फ़ इस फ़ोन में सेव किरायेदार दिख रहे हैं।',
};
