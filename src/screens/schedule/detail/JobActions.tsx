import { useNavigation } from '@react-navigation/native';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/list-items/ListGroup';
import { SettingsRow } from '../../../components/list-items/SettingsRow';
import type { VisitAction } from '../../../domain/visit-actions';
import { useNoteDraft } from '../../../hooks/useNoteDraft';
import { useProfile } from '../../../hooks/useProfile';
import type { Job } from '../../../services/api/generated/types.gen';

export function JobActions({ job, action }: { job: Job; action: VisitAction }): ReactElement {
  const { t } = useTranslation(['schedule', 'visit']);
  const navigation = useNavigation();
  const workerId = useProfile().id;
  const hasDraft = useNoteDraft(job.id).draft.body.trim() !== '';
  const isDueOrOpen = ['check_in', 'other_visit_open', 'check_out'].includes(action.type);

  return (
    <ListGroup>
      <SettingsRow
        icon={NotebookPen}
        title={t(hasDraft ? 'actions.continueNote' : 'actions.addNote')}
        subtitle={hasDraft ? t('actions.draftNotSent') : undefined}
        subtitleColor="warning"
        onPress={() => navigation.navigate('NoteEditor', { jobId: job.id })}
      />
      {isDueOrOpen && (
        <SettingsRow
          icon={DoorClosed}
          title={t('visit:concern.no_answer')}
          onPress={() =>
            navigation.navigate('NoteEditor', { jobId: job.id, isNoAnswerReport: true })
          }
        />
      )}
      <SettingsRow
        icon={MessageCircle}
        title={t('actions.messageOffice')}
        onPress={() => navigation.navigate('Conversation', { workerId })}
      />
    </ListGroup>
  );
}
