import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../components/buttons/PillButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ScrollScreen } from '../../components/layout/ScrollScreen';

interface FailureScreenProps {
  kind: 'startup' | 'crash';
  onRetry(): void;
}

export function FailureScreen({ kind, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation('errors');

  return (
    <ScrollScreen>
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={t(`${kind}.title`)}
        message={t(`${kind}.message`)}
      />
      <PillButton icon={RotateCw} label={t(`${kind}.action`)} onPress={onRetry} />
    </ScrollScreen>
  );
}
