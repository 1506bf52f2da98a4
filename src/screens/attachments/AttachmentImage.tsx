import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { SIGNATURE_ASPECT_RATIO } from '../../domain/signature';
import type { Attachment } from '../../services/api/generated/types.gen';
import { createThemedStyles } from '../../themes/theme-context';
import { SignatureStrokes } from './SignatureStrokes';
import type { AttachmentSource } from './useAttachmentSource';

interface AttachmentImageProps {
  kind: Attachment['kind'];
  source: AttachmentSource;
  /** Crops the image to its parent, and lets Android decode it at that size. */
  isThumbnail?: boolean;
}

export function AttachmentImage({
  kind,
  source,
  isThumbnail = false,
}: AttachmentImageProps): ReactElement {
  const styles = useStyles();
  const isSignature = kind === 'signature';

  return (
    <View
      style={[
        styles.frame,
        isSignature && styles.signature,
        isSignature && !isThumbnail ? styles.signatureSize : styles.fullSize,
      ]}
    >
      {'strokes' in source ? (
        <SignatureStrokes strokes={source.strokes} />
      ) : (
        <Image
          accessibilityIgnoresInvertColors
          source={source}
          resizeMode={isThumbnail && !isSignature ? 'cover' : 'contain'}
          resizeMethod={isThumbnail ? 'resize' : 'none'}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { width: '100%', pointerEvents: 'none' },
  fullSize: { height: '100%' },
  signature: { backgroundColor: colors.signatureBackground },
  signatureSize: { aspectRatio: SIGNATURE_ASPECT_RATIO },
}));
