import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton } from '@/components/ui/Skeleton';
import { hideToast } from '@/components/ui/Toast';
import { useServices } from '@/hooks/useServices';
import type { SessionRequest } from '@/services/database/draftStorage';
import { useLoadEditorSessionQuery } from '@/store/api/draftEndpoints';
import type { RootScreenProps } from '@/types/navigation';

import { EditorForm } from './EditorForm';
import { EditorFrame } from './EditorFrame';

/** Loads the memory or the draft that the route names, and switches between drafts. */
export function EditorScreen({ route }: RootScreenProps<'Editor'>): ReactNode {
  const { t } = useTranslation('editor');
  const { random } = useServices();
  const { memoryId, draftId, date } = route.params ?? {};
  const [request, setRequest] = useState<SessionRequest>(() => ({
    id: memoryId ?? draftId,
    date,
    blankId: random.createId(),
  }));
  const { currentData: session, isError, refetch } = useLoadEditorSessionQuery(request);
  // False for a draft that the user has just chosen, merged or shared.
  const [announcesDraft, setAnnouncesDraft] = useState(draftId === undefined);

  // A toast about the previous draft or memory would cover the form.
  useEffect(hideToast, []);

  /** Opens the memory or draft `id`, or a new memory if `id` is undefined. */
  function openSession(id?: string): void {
    setAnnouncesDraft(false);
    setRequest({ id, date, isBlank: id === undefined, blankId: random.createId() });
  }

  function renderPlaceholder(): ReactNode {
    if (isError) {
      return <ErrorState title={t('load.errorTitle')} message={t('load.errorMessage')} onAction={refetch} />;
    }
    if (session === undefined) return <Skeleton layout="page" />;
    return (
      <EmptyState
        illustration="search"
        title={t('load.notFoundTitle')}
        message={t('load.notFoundMessage')}
        actionLabel={t('drafts.startNew')}
        onAction={() => openSession()}
      />
    );
  }

  return session ? (
    <EditorForm
      key={request.blankId}
      session={session}
      isResumed={announcesDraft && session.isDraftStored}
      onOpenSession={openSession}
    />
  ) : (
    <EditorFrame>{renderPlaceholder()}</EditorFrame>
  );
}
