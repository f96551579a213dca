import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { StateMessage } from '@/components/states/StateMessage';
import { useScope } from '@/session/scope';

import { SearchInput } from '../components/SearchInput';
import { SearchResults } from '../components/SearchResults';
import { useDebouncedValue } from '../hooks/useDebouncedValue';

const DEBOUNCE_DELAY_MS = 200;

export function SearchScreen() {
  const { t } = useTranslation();
  const { property } = useScope();
  // The text can be a name or a phone number, so it stays out of the route and of storage.
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim(), DEBOUNCE_DELAY_MS);

  return (
    <ScreenLayout title={<SearchInput value={text} onChange={setText} />}>
      <ScrollContent keyboardDismissMode="on-drag">
        {searchText ? (
          <SearchResults text={searchText} />
        ) : (
          <StateMessage
            isCompact
            icon="search-outline"
            title={t('search.promptTitle')}
            message={
              property
                ? t('search.promptMessage', { property: property.name })
                : t('search.promptMessageAll')
            }
          />
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}
