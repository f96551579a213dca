import type * as en from '../en';

export const crash: typeof en.crash = {
  title: 'इस स्क्रीन में गड़बड़ हो गई',
  message: 'आपका सेव किया डेटा और बिना भेजे बदलाव सुरक्षित हैं। वापस जाएँ या फिर कोशिश करें।',
};
