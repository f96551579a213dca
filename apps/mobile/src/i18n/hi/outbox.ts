import type * as en from '../en';

export const outbox: typeof en.outbox = {
  title: 'बिना भेजे बदलाव',
  pending: 'पेंडिंग',
  notSaved: 'सेव नहीं हुआ',
  needsAttention_one: '{{count}} पर ध्यान दें',
  needsAttention_other: '{{count}} पर ध्यान दें',
  waitingCount: '{{count}} भेजना बाकी',
  nothingWaiting: 'कुछ बाकी नहीं',
  waitingForInternet: 'इंटरनेट का इंतज़ार',
  waitingToSend: 'भेजना बाकी',
  waitingForEarlier: 'ऊपर वाले बदलाव का इंतज़ार',
  emptyTitle: 'सब सेव है',
  emptyMessage: 'बिना इंटरनेट के किए बदलाव भेजे जाने तक यहाँ रहते हैं।',
  rejectionBanner_one: '{{count}} बदलाव सेव नहीं हुआ।',
  rejectionBanner_other: '{{count}} बदलाव सेव नहीं हुए।',
  review: 'देखें',
  editAndResend: 'सुधारकर भेजें',
  resend: 'फिर भेजें',
  discardTitle: 'यह बदलाव हटा दें?',
  discardMessage: '“{{change}}” को इस फ़ोन से हटा दिया जाएगा और भेजा नहीं जाएगा।',
};
