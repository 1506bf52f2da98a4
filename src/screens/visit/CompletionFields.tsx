import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/inputs/TextField';
import type { ProjectedJob } from '../../domain/outbox-projection';
import { useCompletionDraft } from '../../hooks/useCompletionDraft';
import type { Concern } from '../../services/api/generated/types.gen';
import { AttachmentSection } from '../attachments/AttachmentSection';
import { ConcernField } from './ConcernField';
import { TaskResultList } from './TaskResultList';
import type { CompletionNote } from './useCompletionNote';
import { NOTE_LIMIT } from './visit-validation';

interface CompletionFieldsProps {
  job: ProjectedJob;
  note: CompletionNote;
}

export function CompletionFields({ job, note }: CompletionFieldsProps): ReactElement {
  const { t } = useTranslation('visit');
  const { draft, updateDraft } = useCompletionDraft(job.id);

  function changeConcern(concern: Concern | null): void {
    // A worker who could not get in is not staying for the back-to-back job.
    updateDraft(concern === 'no_answer' ? { concern, isChainEnabled: false } : { concern });
  }

  return (
    <>
      <TaskResultList job={job} />
      <TextField
        ref={note.inputRef}
        label={t('completion.noteLabel')}
        labelVariant="section"
        placeholder={t('completion.notePlaceholder')}
        multiline
        characterLimit={NOTE_LIMIT}
        value={draft.note}
        error={note.error}
        onChangeText={text => updateDraft({ note: text })}
      />
      <ConcernField value={draft.concern} onChange={changeConcern} />
      <AttachmentSection job={job} canAdd />
    </>
  );
}
