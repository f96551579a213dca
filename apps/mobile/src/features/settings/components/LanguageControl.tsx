import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { LANGUAGES } from '@/i18n/languages';
import { usePreferencesStore } from '@/session/stores';

const OPTION_VALUES = ['phone', ...LANGUAGES] as const;

export function LanguageControl() {
  const { t } = useTranslation();
  const language = usePreferencesStore((state) => state.language);
  const selectLanguage = usePreferencesStore((state) => state.selectLanguage);

  return (
    <SegmentedControl
      options={OPTION_VALUES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
      value={language ?? 'phone'}
      onChange={(value) => selectLanguage(value === 'phone' ? null : value)}
    />
  );
}
