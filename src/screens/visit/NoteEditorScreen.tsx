import DoorClosed from 'lucide-react-native/icons/door-closed';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { PillButton } from '../../components/buttons/PillButton';
import { NoticeCard } from '../../components/cards/NoticeCard';
import { Banner } from '../../components/feedback/Banner';
import { useToast } from '../../components/feedback/toast-context';
import { createFormValidator } from '../../components/forms/form-validator';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { TextField } from '../../components/inputs/TextField';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { createNoteItem } from '../../domain/visit-items';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useJob } from '../../hooks/useJob';
import { useNoteDraft } from '../../hooks/useNoteDraft';
import { useProfile } from '../../hooks/useProfile';
import { useAppDispatch } from '../../redux/hooks';
import { enqueueOutboxItems } from '../../redux/outbox/outbox-thunks';
import { getErrorMessage } from '../../services/api/error-message';
import { zNoteWriteRequest } from '../../services/api/generated/zod.gen';
import type { ScreenProps } from '../../types/navigation';
import { QueryNotice } from '../common/QueryNotice';
import { ConcernField } from './ConcernField';
import { NOTE_LIMIT } from './visit-validation';

const validateNote = createFormValidator(
  z.object({ body: z.string().trim().pipe(zNoteWriteRequest.shape.body) }),
);

/** Works without the job: the server accepts a note from a former assignee too. */
export function NoteEditorScreen({ navigation, route }: ScreenProps<'NoteEditor'>): ReactElement {
  const { jobId, isNoAnswerReport = false } = route.params;
  const { t } = useTranslation('schedule');
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const isWorker = useProfile().role === 'worker';
  const isOffline = useIsOffline();
  const { job } = useJob(jobId);
  const { draft, updateDraft, clearDraft } = useNoteDraft(jobId, { isNoAnswerReport });
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const isSaved = useRef(false);
  const bodyError = validateNote(draft).body;
  const wording = isNoAnswerReport ? 'note.noAnswer' : 'note';

  function saveNote(): void {
    if (isSaved.current) {
      return;
    }
    setIsErrorVisible(bodyError !== undefined);
    if (bodyError !== undefined) {
      return;
    }
    try {
      dispatch(enqueueOutboxItems([createNoteItem(jobId, draft, new Date().toISOString())]));
    } catch (error) {
      showToast(getErrorMessage(error), 'danger');
      return;
    }
    isSaved.current = true;
    clearDraft();
    showToast(t(isOffline ? 'note.savedOffline' : 'note.saved'));
    navigation.goBack();
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title={t(`${wording}.title`)} subtitle={job?.client.name} />}
      banner={
        isOffline && (
          <Banner message={t(draft.concern === null ? 'note.offline' : 'note.offlineConcern')} />
        )
      }
      footer={<PillButton label={t(`${wording}.save`)} onPress={saveNote} />}
    >
      {isNoAnswerReport && (
        <NoticeCard
          icon={DoorClosed}
          tone="warning"
          title={t('note.noAnswer.noticeTitle')}
          message={t('note.noAnswer.noticeMessage')}
        />
      )}
      {!isNoAnswerReport && job && <QueryNotice job={job} />}
      <TextField
        autoFocus={!isNoAnswerReport}
        label={t('note.label')}
        labelVariant="section"
        placeholder={t('note.placeholder')}
        hint={t('note.hint')}
        multiline
        minLineCount={4}
        characterLimit={NOTE_LIMIT}
        value={draft.body}
        error={isErrorVisible ? bodyError : undefined}
        onChangeText={body => updateDraft({ body })}
      />
      {!isNoAnswerReport && isWorker && (
        <ConcernField value={draft.concern} onChange={concern => updateDraft({ concern })} />
      )}
    </ScrollScreen>
  );
}
