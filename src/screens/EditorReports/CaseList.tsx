import type {CaseStatus} from '@bambalina/core/moderation/report';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {useModerationCases} from '../../hooks/useModeration';
import {CaseCard} from './CaseCard';

export function CaseList({status}: {status: CaseStatus}) {
  const {t} = useTranslation();
  const query = useModerationCases(status);
  return (
    <PagedList
      query={query}
      renderItem={moderationCase => (
        <CaseCard moderationCase={moderationCase} />
      )}
      emptyState={
        <EmptyState
          art="mask"
          ghost={t('moderation.queue.ghost')}
          message={t(`moderation.queue.empty.${status}`)}
        />
      }
    />
  );
}
