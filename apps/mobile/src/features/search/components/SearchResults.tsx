import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { Banner } from '@/components/display/Banner';
import { Text } from '@/components/display/Text';
import { RowGroup } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { ListRow } from '@/components/lists/ListRow';
import { ListSkeleton } from '@/components/states/Skeleton';
import { StateMessage } from '@/components/states/StateMessage';
import { useScope } from '@/session/scope';
import { joinDetails } from '@/utils/text';

import { buildResultRows, type ResultRow } from '../buildResultRows';
import { useGetCachedBookings, useSearchQuery } from '../hooks/searchQueries';
import { matchTenants } from '../matchTenants';

const MAX_GROUP_SIZE = 10;

/** The server's results for `text`. Until they arrive, and without them, the cached tenants. */
export function SearchResults({ text }: { text: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const searchQuery = useSearchQuery(text);
  const getCachedBookings = useGetCachedBookings();

  function searchCache() {
    const tenants = matchTenants(getCachedBookings(), text);
    return { tenants: tenants.slice(0, MAX_GROUP_SIZE), hasMore: tenants.length > MAX_GROUP_SIZE };
  }

  const results = searchQuery.data ?? searchCache();
  const rows = buildResultRows(results);
  const groups = [...new Set(rows.map((row) => row.group))];
  const isLoading = isOnline && searchQuery.isPending;

  return (
    <>
      {!isOnline && (
        <Banner tone="neutral" icon="cloud-offline-outline" message={t('search.offline')} />
      )}
      {isOnline && searchQuery.isLoadingError && (
        <Banner
          tone="warning"
          message={t('search.failed')}
          action={{ label: t('common.retry'), onPress: () => void searchQuery.refetch() }}
        />
      )}
      {groups.map((group) => (
        <ResultGroup key={group} group={group} rows={rows.filter((row) => row.group === group)} />
      ))}
      {isLoading && <ListSkeleton rowCount={rows.length > 0 ? 1 : 3} />}
      {!isLoading && rows.length === 0 && (
        <StateMessage
          isCompact
          icon="search-outline"
          tone="neutral"
          title={t('search.noMatchTitle')}
          message={t('search.noMatchMessage')}
        />
      )}
      {!isLoading && results.hasMore && (
        <Text variant="small" color="secondaryText" align="center">
          {t('search.hasMore')}
        </Text>
      )}
    </>
  );
}

function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

function ResultGroup({ group, rows }: { group: ResultRow['group']; rows: ResultRow[] }) {
  const { t } = useTranslation();
  const { isAllProperties } = useScope();

  return (
    <Section title={t(`search.groups.${group}`)}>
      <RowGroup>
        {rows.map(({ record, href, title, details, leading, trailing }) => (
          <ListRow
            key={record.id}
            title={title}
            subtitle={joinDetails(
              isAllProperties && record.propertyName,
              ...details.map(preventLineBreaks),
            )}
            leading={leading}
            trailing={trailing}
            onPress={() => {
              Keyboard.dismiss();
              router.navigate(href);
            }}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
