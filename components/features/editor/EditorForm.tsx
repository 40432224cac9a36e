import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardAwareContainer } from '@/components/layout/KeyboardAwareContainer';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SectionGroup } from '@/components/ui/SectionGroup';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useOmissionMessage } from '@/hooks/useOmissionMessage';
import type { EditorSession } from '@/types/drafts';
import { hasContent } from '@/utils/drafts';

import { CategoryField } from './CategoryField';
import { CloseGuard } from './CloseGuard';
import { DateField } from './date/DateField';
import { DeleteMemoryButton } from './DeleteMemoryButton';
import { DiscardDraftSheet } from './drafts/DiscardDraftSheet';
import { DraftsButton } from './drafts/DraftsButton';
import { ResumedDraftBanner } from './drafts/ResumedDraftBanner';
import { EditorFrame } from './EditorFrame';
import { FreeLimitNotice } from './FreeLimitNotice';
import { CaptureDateNotice } from './photos/CaptureDateNotice';
import { PhotosSection } from './photos/PhotosSection';
import { usePhotoImport } from './photos/usePhotoImport';
import { PlaceField } from './place/PlaceField';
import { SongField } from './song/SongField';
import { TextFields } from './TextFields';
import { useDraft } from './useDraft';
import { useDraftActions } from './useDraftActions';
import { useExclusiveDraft } from './useExclusiveDraft';
import { useSheetVisibility } from './useSheetVisibility';

const MAX_HEADER_FONT_SCALE = 1.3;

interface EditorFormProps {
  session: EditorSession;
  /** True if the draft was reopened without the user choosing it. */
  isResumed: boolean;
  /** Opens the memory or draft `id`, or a new memory if `id` is undefined. */
  onOpenSession: (id?: string) => void;
}

export function EditorForm({ session, isResumed, onOpenSession }: EditorFormProps): ReactNode {
  const { memory } = session;
  const { t } = useTranslation(['editor', 'common']);
  const insets = useSafeAreaInsets();
  const getOmissionMessage = useOmissionMessage();
  const controller = useDraft(session);
  const actions = useDraftActions(controller, memory, onOpenSession);
  const photoImport = usePhotoImport(controller);
  const discardSheet = useSheetVisibility();
  const { draft, hasChanges, autosaveStatus, updateDraft } = controller;
  const isImporting = photoImport.pendingCount > 0;
  const canSwitchDraft = autosaveStatus !== 'failed' && !isImporting;
  useExclusiveDraft(draft.id);

  const headerContent = (
    <>
      {canSwitchDraft && <DraftsButton openDraftId={draft.id} onOpenSession={onOpenSession} />}
      <Text
        variant="caption"
        tone={autosaveStatus === 'failed' ? 'accent' : 'secondary'}
        align="center"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={styles.status}
      >
        {t(
          autosaveStatus === 'unchanged' ? `heading.${memory ? 'edit' : 'new'}` : `status.${autosaveStatus}`,
        )}
      </Text>
      <Button
        isCompact
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        label={t('common:actions.save')}
        isLoading={actions.isSaving}
        isDisabled={isImporting || (!hasContent(draft) && (hasChanges || !memory))}
        onPress={actions.saveDraft}
      />
    </>
  );

  return (
    <EditorFrame headerContent={headerContent}>
      <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled" style={styles.notices}>
        {actions.failureMessage && (
          <Notice tone="error" message={actions.failureMessage} style={styles.pinned} />
        )}
        {draft.omissions.length > 0 && (
          <Notice
            tone="error"
            message={getOmissionMessage(draft.omissions)}
            onDismiss={() => updateDraft({ omissions: [] })}
            style={styles.pinned}
          />
        )}
      </ScrollView>
      <KeyboardAwareContainer
        keyboardDismissMode="interactive"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
      >
        {isResumed && hasChanges && canSwitchDraft && (
          <ResumedDraftBanner
            isEdit={memory !== null}
            onStartNew={() => onOpenSession()}
            onDiscard={discardSheet.openSheet}
          />
        )}
        <View style={styles.chips}>
          <DateField date={draft.date} onChange={(date) => updateDraft({ date })} />
          <CategoryField
            categoryId={draft.categoryId}
            onChange={(categoryId) => updateDraft({ categoryId })}
          />
        </View>
        <FreeLimitNotice
          draft={draft}
          memory={memory}
          onAddToMemory={isImporting ? undefined : actions.addToMemory}
        />
        <TextFields title={draft.title} note={draft.note} onChange={updateDraft} />
        <PhotosSection photos={draft.photos} photoImport={photoImport} onChange={updateDraft}>
          <CaptureDateNotice draft={draft} onChange={updateDraft} />
        </PhotosSection>
        <SectionGroup variant="inset">
          <SongField song={draft.song} onChange={(song) => updateDraft({ song })} />
          <PlaceField place={draft.place} onChange={(place) => updateDraft({ place })} />
        </SectionGroup>
        <View style={styles.footer}>
          {hasChanges && (
            <Button
              variant="text"
              tone="secondary"
              label={t(memory ? 'discard.changes.action' : 'discard.draft.action')}
              onPress={discardSheet.openSheet}
            />
          )}
          {memory && <DeleteMemoryButton memoryId={memory.id} controller={controller} />}
        </View>
      </KeyboardAwareContainer>
      <DiscardDraftSheet
        isVisible={discardSheet.isVisible}
        isEdit={memory !== null}
        onClose={discardSheet.closeSheet}
        onDiscard={actions.discardDraft}
      />
      <CloseGuard controller={controller} isImporting={isImporting} />
    </EditorFrame>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1 },
  // With large text a notice would otherwise leave no room for the form.
  notices: { flexGrow: 0, flexShrink: 0, maxHeight: '35%' },
  pinned: { marginHorizontal: spacing.screen, marginVertical: spacing.xs },
  content: { gap: spacing.lg, paddingTop: spacing.sm, paddingHorizontal: spacing.screen },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  footer: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.lg },
});
