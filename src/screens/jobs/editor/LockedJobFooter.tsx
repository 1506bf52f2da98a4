import { useFormikContext } from 'formik';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../../components/buttons/PillButton';
import { NoticeCard } from '../../../components/cards/NoticeCard';
import type { Job } from '../../../services/api/generated/types.gen';

const TITLE_KEYS = {
  scheduled: 'locked.started',
  in_progress: 'locked.started',
  completed: 'locked.completed',
  missed: 'locked.missed',
  cancelled: 'locked.cancelled',
  deleted: 'locked.deleted',
} as const;

/** Replaces the save button when the job stops being editable while the form has edits. */
export function LockedJobFooter({ status }: { status: Job['status'] | 'deleted' }): ReactElement {
  const { t } = useTranslation(['jobs', 'common']);
  const { resetForm } = useFormikContext();

  return (
    <>
      <NoticeCard
        isAlert
        tone="warning"
        icon={Lock}
        title={t(TITLE_KEYS[status])}
        message={t('locked.message')}
      />
      <PillButton variant="secondary" label={t('common:discard.confirm')} onPress={resetForm} />
    </>
  );
}
