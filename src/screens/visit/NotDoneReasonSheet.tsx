import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/list-items/ListGroup';
import { ListRow } from '../../components/list-items/ListRow';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { PromptSheet } from '../../components/sheets/PromptSheet';
import type { Task } from '../../services/api/generated/types.gen';
import { NOT_DONE_REASON_LIMIT } from './visit-validation';

const PRESET_REASON_KEYS = ['declined', 'notNeeded', 'noTime'] as const;

interface NotDoneReasonSheetProps {
  task: Task;
  onSelect(reason: string): void;
  onClose(): void;
}

/** Open while mounted. */
export function NotDoneReasonSheet({
  task,
  onSelect,
  onClose,
}: NotDoneReasonSheetProps): ReactElement {
  const { t } = useTranslation(['visit', 'common']);
  const [isCustomReason, setIsCustomReason] = useState(false);
  const presetReasons = PRESET_REASON_KEYS.map((key): string => t(`tasks.reasons.${key}`));
  const currentReason = task.not_done_reason ?? '';
  const sheetProps = { title: t('tasks.reasonTitle'), message: task.label, onClose };

  return (
    <>
      <BottomSheet {...sheetProps} isVisible={!isCustomReason}>
        <ListGroup>
          {presetReasons.map(reason => (
            <ListRow
              key={reason}
              title={reason}
              titleWeight="medium"
              onPress={() => onSelect(reason)}
            />
          ))}
          <ListRow
            title={t('tasks.reasons.other')}
            titleWeight="medium"
            hasChevron
            onPress={() => setIsCustomReason(true)}
          />
        </ListGroup>
      </BottomSheet>
      <PromptSheet
        {...sheetProps}
        isVisible={isCustomReason}
        label={t('reason.label')}
        placeholder={t('reason.textPlaceholder')}
        initialValue={presetReasons.includes(currentReason) ? '' : currentReason}
        characterLimit={NOT_DONE_REASON_LIMIT}
        confirmLabel={t('common:actions.save')}
        onConfirm={onSelect}
      />
    </>
  );
}
