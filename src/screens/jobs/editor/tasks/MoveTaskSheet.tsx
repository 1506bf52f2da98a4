import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet } from '../../../../components/sheets/ChoiceSheet';
import type { TaskValue } from '../../../../services/jobs/job-form-values';

interface MoveTaskSheetProps {
  tasks: TaskValue[];
  index: number;
  onMove(fromIndex: number, toIndex: number): void;
  onClose(): void;
}

/** Reorders a task without dragging, which a screen reader cannot do. Open while mounted. */
export function MoveTaskSheet({ tasks, index, onMove, onClose }: MoveTaskSheetProps): ReactElement {
  const { t } = useTranslation('jobs');
  const lastIndex = tasks.length - 1;
  const moves = [
    index > 1 && { toIndex: 0, label: t('tasks.moveToTop'), icon: ArrowUpToLine },
    index > 0 && { toIndex: index - 1, label: t('tasks.moveUp'), icon: ArrowUp },
    index < lastIndex && { toIndex: index + 1, label: t('tasks.moveDown'), icon: ArrowDown },
    index < lastIndex - 1 && {
      toIndex: lastIndex,
      label: t('tasks.moveToBottom'),
      icon: ArrowDownToLine,
    },
  ].filter(move => move !== false);

  return (
    <ChoiceSheet
      isVisible
      title={t('tasks.move', { number: index + 1 })}
      message={tasks[index]?.label}
      options={moves.map(({ toIndex, ...option }) => ({ ...option, value: String(toIndex) }))}
      onSelect={toIndex => onMove(index, Number(toIndex))}
      onClose={onClose}
    />
  );
}
