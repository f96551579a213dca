import type * as en from '../en';

export const common: typeof en.common = {
  appName: 'Roostdesk',
  add: 'जोड़ें',
  all: 'सभी',
  allProperties: 'सभी प्रॉपर्टी',
  amount: 'रकम',
  back: 'वापस',
  bed: 'बेड',
  bedCount_one: '{{count}} बेड',
  bedCount_other: '{{count}} बेड',
  call: '{{name}} को कॉल करें',
  cancel: 'रहने दें',
  close: 'बंद करें',
  continue: 'आगे बढ़ें',
  date: 'तारीख',
  discard: 'हटा दें',
  done: 'हो गया',
  goBack: 'वापस जाएँ',
  loading: 'लोड हो रहा है',
  moreActions: 'और ऑप्शन',
  nextMonth: 'अगला महीना',
  phone: 'फ़ोन',
  previousMonth: 'पिछला महीना',
  reason: 'वजह',
  retry: 'फिर से करें',
  roles: { owner: 'मालिक', head: 'हेड', manager: 'मैनेजर', staff: 'स्टाफ़' },
  save: 'सेव करें',
  saveChanges: 'बदलाव सेव करें',
  search: 'खोजें',
  seeAll: 'सभी देखें',
  showEarlier: 'पुराने दिखाएँ',
  tenant: 'किरायेदार',
  today: 'आज',
  // कल alone means both tomorrow and yesterday.
  tomorrow: 'आने वाला कल',
  tryAgain: 'फिर कोशिश करें',
  view: 'देखें',
  yesterday: 'बीता कल',
};

/** Hindi month names are short, and are rarely abbreviated in a date. */
export const datePatterns: typeof en.datePatterns = {
  withYear: 'd MMMM yyyy',
  monthAndYear: 'MMMM yyyy',
  withoutYear: 'd MMMM',
};

export const times: typeof en.times = {
  lateNight: 'रात {{time}}',
  morning: 'सुबह {{time}}',
  afternoon: 'दोपहर {{time}}',
  evening: 'शाम {{time}}',
  night: 'रात {{time}}',
};

export const errors: typeof en.errors = {
  cannotCall: 'इस फ़ोन से कॉल नहीं हो सकती। नंबर {{phoneNumber}} है।',
  forbidden: 'आपके रोल में इसकी इजाज़त नहीं है।',
  unexpected: 'कुछ गड़बड़ हो गई। फिर कोशिश करें।',
  unreachable: 'सर्वर से कनेक्ट नहीं हो पाया। इंटरनेट देखकर फिर कोशिश करें।',
};

export const forms: typeof en.forms = {
  choose: 'चुनें',
  chooseDate: 'तारीख चुनें',
  discardTitle: 'अपने बदलाव हटा दें?',
  discardMessage: 'आपने जो भरा है, वह सेव नहीं हुआ है।',
  keepEditing: 'भरते रहें',
  needsConnection: 'इसके लिए इंटरनेट चाहिए। इंटरनेट आने तक आपकी भरी जानकारी यहीं रहेगी।',
  noOptions: 'चुनने के लिए कुछ नहीं है',
};

export const states: typeof en.states = {
  checkConnection: 'इंटरनेट देखकर फिर कोशिश करें।',
  clearFilter: 'फ़िल्टर हटाएँ',
  listIncomplete: 'बाकी लिस्ट देखने के लिए इंटरनेट चाहिए।',
  noMatchTitle: 'कुछ नहीं मिला',
  noMatchMessage: 'इस फ़िल्टर में अभी कुछ नहीं है।',
  offline: 'इंटरनेट नहीं है। आखिरी अपडेट: {{time}}।',
  offlineWithChanges_one: 'इंटरनेट नहीं है। {{count}} बदलाव बाद में भेजा जाएगा। आखिरी अपडेट: {{time}}।',
  offlineWithChanges_other: 'इंटरनेट नहीं है। {{count}} बदलाव बाद में भेजे जाएँगे। आखिरी अपडेट: {{time}}।',
  refreshFailed: 'रिफ़्रेश नहीं हुआ। आखिरी अपडेट: {{time}}।',
  serverProblem: 'सर्वर में दिक्कत है। थोड़ी देर में फिर कोशिश करें।',
  unavailableTitle: 'यह अब मौजूद नहीं है',
  unavailableMessage: 'इसे हटा दिया गया है, या अब आपको इसे देखने की इजाज़त नहीं है।',
};

export const validation: typeof en.validation = {
  amountAboveZero: '₹0 से ज़्यादा रकम डालें',
  amountFormat: 'रकम ऐसे डालें: 9,000 या 9000.50',
  amountTooLarge: '{{amount}} या उससे कम डालें',
  email: 'ईमेल ऐसे डालें: name@example.com',
  futureDate: 'आज या उससे पहले की तारीख चुनें',
  integerRange: '{{minimum}} से {{maximum}} तक का नंबर डालें',
  phone: '10 अंकों का फ़ोन नंबर डालें',
  required: 'इसे भरना ज़रूरी है',
  selection: 'कोई एक चुनें',
  tooLong: 'ज़्यादा से ज़्यादा {{maxLength}} अक्षर लिखें',
};
