import type * as en from '../en';

export const settings: typeof en.settings = {
  title: 'सेटिंग',
  hint: 'भाषा, नोटिफ़िकेशन और साइन आउट',
  language: 'भाषा',
  languages: { phone: 'फ़ोन की भाषा', en: 'English', hi: 'हिन्दी' },
  notificationsSection: 'इनके नोटिफ़िकेशन भेजें',
  loadFailed: 'नोटिफ़िकेशन की सेटिंग लोड नहीं हुई',
  switches: {
    visits: { title: 'विज़िट की रिक्वेस्ट', hint: 'जब कोई प्रॉपर्टी देखना चाहे' },
    bookings: { title: 'ऑनलाइन बुकिंग', hint: 'जब मार्केटप्लेस से बुकिंग आए या न हो पाए' },
    notices: { title: 'नोटिस', hint: 'जब किरायेदार जाने का नोटिस दे' },
    tasks: { title: 'काम', hint: 'जब आपको कोई काम सौंपा जाए' },
    tickets: { title: 'शिकायतें', hint: 'जब आपको कोई शिकायत सौंपी जाए' },
    comments: { title: 'कमेंट और जवाब', hint: 'जब कोई आपकी शिकायत पर कुछ लिखे' },
    email: {
      title: 'ईमेल भी भेजें',
      hint: 'ऐप बंद हो, तब भी विज़िट की रिक्वेस्ट और ऑनलाइन बुकिंग की खबर मिलेगी',
    },
  },
  resetCache: 'सेव डेटा रीसेट करें',
  resetCacheHint: 'सब कुछ फिर से डाउनलोड होगा। बिना भेजे बदलाव बने रहेंगे।',
  resetCacheTitle: 'सेव डेटा रीसेट करें?',
  resetCacheMessage: 'इस फ़ोन में सेव लिस्ट और फ़ोटो हटाकर फिर से डाउनलोड की जाएँगी। बिना भेजे बदलाव बने रहेंगे।',
  resetCacheConfirm: 'रीसेट करें',
  resetCacheDone: 'सेव डेटा रीसेट हो गया',
  resetCacheOffline: 'पहले इंटरनेट चालू करें, ताकि डेटा फिर से डाउनलोड हो सके।',
  version: 'Roostdesk {{version}}',
};
