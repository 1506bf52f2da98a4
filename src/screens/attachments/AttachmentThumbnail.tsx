import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { BasePressable } from '../../components/buttons/BasePressable';
import { Icon } from '../../components/icons/Icon';
import { Column } from '../../components/layout/Column';
import { Typography } from '../../components/texts/Typography';
import type { Size } from '../../domain/geometry';
import type { Delivery } from '../../domain/outbox-projection';
import { isConnectionError } from '../../services/api/app-error';
import type { Attachment } from '../../services/api/generated/types.gen';
import { createThemedStyles, useTheme } from '../../themes/theme-context';
import { RecordDeliveryStatus } from '../common/RecordDeliveryStatus';
import { AttachmentImage } from './AttachmentImage';
import { useAttachmentSource } from './useAttachmentSource';

interface AttachmentThumbnailProps extends Size {
  attachment: Attachment & Delivery;
  title: string;
}

export function AttachmentThumbnail({
  attachment,
  title,
  width,
  height,
}: AttachmentThumbnailProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { source, error } = useAttachmentSource(attachment.id);
  const placeholder = error ? (
    <Icon icon={isConnectionError(error) ? CloudOff : ImageOff} size="lg" color="textSecondary" />
  ) : (
    <ActivityIndicator aria-hidden color={colors.textSecondary} />
  );

  return (
    <Column gap="xs" style={{ width }}>
      <BasePressable
        aria-label={title}
        onPress={() =>
          navigation.navigate('Attachment', {
            jobId: attachment.job_id,
            attachmentId: attachment.id,
          })
        }
        style={[styles.button, { height }]}
      >
        {source ? (
          <AttachmentImage isThumbnail kind={attachment.kind} source={source} />
        ) : (
          placeholder
        )}
      </BasePressable>
      {attachment.kind === 'signature' && (
        <Typography aria-hidden variant="label" color="textSecondary">
          {title}
        </Typography>
      )}
      <RecordDeliveryStatus record={attachment} />
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: sizes.divider,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
