import * as en from './en';
import * as hi from './hi';
import { serverErrors } from './hi/serverErrors';

export const resources = {
  en: { translation: { ...en } satisfies typeof hi },
  hi: { translation: { ...hi } satisfies typeof en, serverErrors },
};
