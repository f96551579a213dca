import type { NoticeResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { RefreshableContent } from '@/components/states/QueryView';
import { DocumentActions } from '@/features/documents/components/DocumentActions';
import { buildExitStatement } from '@/features/documents/exitStatement';
import { useScope } from '@/session/scope';
import { formatShortDate } from '@/utils/dateFormat';

import { ExitStatement } from '../components/ExitStatement';
import { NoticeCard } from '../components/NoticeCard';
import { NoticeFooter } from '../components/NoticeFooter';
import { NoticeGate } from '../components/NoticeGate';
import { NoticeMenu } from '../components/NoticeMenu';
import { SettlementSection } from '../components/SettlementSection';
import { useSettlementQuery } from '../hooks/noticeQueries';
import { isOpenStatus } from '../noticeFilters';

export function NoticeDetailScreen() {
  const { t } = useTranslation();
  const { getProperty } = useScope();

  return (
    <NoticeGate title={t('notices.detailTitle')}>
      {(notice, noticeQuery) => {
        const isOpen = isOpenStatus(notice.status);
        const hasExited = notice.status === 'exited';
        const property = getProperty(notice.propertyId);
        const statement = property && buildExitStatement(notice, property);
        return (
          <ScreenLayout
            title={t(hasExited ? 'exits.statement' : 'notices.detailTitle')}
            subtitle={notice.propertyName}
            actions={isOpen && <NoticeMenu notice={notice} />}
            footer={
              isOpen ? (
                <NoticeFooter notice={notice} />
              ) : (
                statement && <DocumentActions document={statement} />
              )
            }
          >
            <RefreshableContent query={noticeQuery}>
              <NoticeCard notice={notice} />
              {isOpen && <SettlementPreview notice={notice} />}
              {hasExited && <ExitStatement notice={notice} />}
            </RefreshableContent>
          </ScreenLayout>
        );
      }}
    </NoticeGate>
  );
}

function SettlementPreview({ notice }: { notice: NoticeResponse }) {
  const { t } = useTranslation();
  const settlementQuery = useSettlementQuery(notice.id);
  const exitedOn = settlementQuery.data?.exitedOn;
  const title = exitedOn
    ? t('exits.settlementOn', { date: formatShortDate(exitedOn) })
    : t('exits.settlement');

  return <SettlementSection title={title} query={settlementQuery} />;
}
