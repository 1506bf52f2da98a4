import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getNoteDraftKey, type NoteDraft, noteDraftSchema } from '../domain/note-draft';
import { useDraft } from './useDraft';

const EMPTY_DRAFT: NoteDraft = { body: '', concern: null };

interface NoteDraftEditor {
  draft: NoteDraft;
  updateDraft(changes: Partial<NoteDraft>): void;
  clearDraft(): void;
}

/** A no-answer report has its own prefilled draft, so it never replaces a half-written note. */
export function useNoteDraft(jobId: string, { isNoAnswerReport = false } = {}): NoteDraftEditor {
  const { t } = useTranslation('schedule');
  const defaultDraft = useMemo(
    (): NoteDraft =>
      isNoAnswerReport ? { body: t('note.noAnswer.body'), concern: 'no_answer' } : EMPTY_DRAFT,
    [isNoAnswerReport, t],
  );
  const draftKey = getNoteDraftKey(jobId, { isNoAnswerReport });
  const [draft, setDraft, clearDraft] = useDraft(draftKey, noteDraftSchema, defaultDraft);

  return {
    draft,
    updateDraft: changes => setDraft(current => ({ ...current, ...changes })),
    clearDraft,
  };
}
