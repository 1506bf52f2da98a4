import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView } from 'react-native';

import { useListProps } from '../../components/layout/useListProps';
import type { Attachment } from '../../services/api/generated/types.gen';
import { createThemedStyles, useTheme } from '../../themes/theme-context';
import { LoadErrorState } from '../common/LoadErrorState';
import { AttachmentImage } from './AttachmentImage';
import { useAttachmentSource } from './useAttachmentSource';
import { ZoomableView } from './ZoomableView';

interface AttachmentViewerProps {
  attachment: Attachment;
  title: string;
}

export function AttachmentViewer({ attachment, title }: AttachmentViewerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const listProps = useListProps();
  const { source, error, refetch } = useAttachmentSource(attachment.id);

  if (source) {
    return (
      <ZoomableView label={title}>
        <AttachmentImage kind={attachment.kind} source={source} />
      </ZoomableView>
    );
  }
  return error ? (
    <ScrollView {...listProps}>
      <LoadErrorState error={error} onRetry={refetch} />
    </ScrollView>
  ) : (
    <ActivityIndicator
      aria-label={t('states.loading')}
      size="large"
      color={colors.textSecondary}
      style={styles.loading}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  loading: { flex: 1, backgroundColor: colors.surface },
}));
