import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/display/Banner';

export function UnusedColumnsBanner({ names }: { names: string[] }) {
  const { t } = useTranslation();

  if (names.length === 0) {
    return null;
  }
  const message = t('imports.unusedColumns', { count: names.length, names: names.join(', ') });
  return <Banner tone="warning" message={message} />;
}
