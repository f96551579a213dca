import type { NoticeResponse } from '@roostdesk/contracts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryState } from '@/api/queryState';
import { QueryGate } from '@/components/states/QueryGate';

import { useNoticeQuery } from '../hooks/noticeQueries';

interface NoticeGateProps {
  title: string;
  children(notice: NoticeResponse, query: QueryState<NoticeResponse>): ReactNode;
}

/** Loads the notice that the route's `id` names. */
export function NoticeGate({ title, children }: NoticeGateProps) {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const noticeQuery = useNoticeQuery(id);

  return (
    <QueryGate query={noticeQuery} title={title} errorTitle={t('notices.detailLoadFailed')}>
      {(notice) => children(notice, noticeQuery)}
    </QueryGate>
  );
}
