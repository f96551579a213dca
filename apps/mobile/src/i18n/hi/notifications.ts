import type * as en from '../en';

export const notifications: typeof en.notifications = {
  title: 'नोटिफ़िकेशन',
  bellWithUnread: 'नोटिफ़िकेशन, {{count}} बिना पढ़े',
  unread: 'नहीं पढ़ा',
  unreadCount: '{{count}} बिना पढ़े',
  nothingUnread: 'सब पढ़े हुए हैं',
  markAllRead: 'सब पढ़ लिए',
  markedAllRead: 'सबको पढ़ा हुआ कर दिया',
  dismiss: 'नोटिफ़िकेशन हटाएँ',
  loadFailed: 'नोटिफ़िकेशन लोड नहीं हुए',
  emptyTitle: 'अभी कोई नोटिफ़िकेशन नहीं',
  emptyMessage: 'नई रिक्वेस्ट, आपको मिले काम और जवाब यहाँ दिखेंगे।',
  openSettings: 'नोटिफ़िकेशन चुनें',
  titles: {
    visit_requested: 'विज़िट की नई रिक्वेस्ट',
    booking_received: 'नई ऑनलाइन बुकिंग',
    booking_conflicted: 'ऑनलाइन बुकिंग नहीं हो पाई',
    task_assigned: 'आपके लिए नया काम',
    ticket_assigned: 'आपको नई शिकायत सौंपी गई',
    ticket_commented: 'नया कमेंट',
    marketplace_replied: 'मार्केटप्लेस का जवाब आया',
    notice_submitted: 'जाने का नया नोटिस',
  },
  details: {
    visit_requested: '{{visitorName}} {{date}} को {{time}} बजे देखने आना चाहते हैं।',
    booking_received: '{{tenantName}} ने {{date}} से कमरा {{roomNumber}}, बेड {{bedLabel}} बुक किया।',
    booking_conflicted:
      '{{tenantName}} ने कमरा {{roomNumber}}, बेड {{bedLabel}} बुक करना चाहा, पर वह खाली नहीं है।',
    task_assigned: '{{taskType}}, {{date}} को।',
    ticket_commented: '{{authorName}} ने “{{title}}” पर कमेंट किया।',
    notice_submitted: '{{tenantName}} {{date}} को जाना चाहते हैं।',
  },
};
