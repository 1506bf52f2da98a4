import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { Typography } from '../../components/texts/Typography';
import type { Point, Size } from '../../domain/geometry';
import { normalizePoint, SIGNATURE_ASPECT_RATIO, type Stroke } from '../../domain/signature';
import { createThemedStyles } from '../../themes/theme-context';
import { SignatureStrokes } from './SignatureStrokes';

interface SignaturePadProps {
  strokes: Stroke[];
  isInvalid: boolean;
  onStrokeEnd(stroke: Stroke): void;
}

export function SignaturePad({ strokes, isInvalid, onStrokeEnd }: SignaturePadProps): ReactElement {
  const { t } = useTranslation('attachments');
  const styles = useStyles();
  const [padSize, setPadSize] = useState<Size | null>(null);
  const [activeStroke, setActiveStroke] = useState<Stroke>([]);
  // Several gesture events can arrive between renders, so the handlers read this copy.
  const activeStrokeRef = useRef(activeStroke);

  function updateActiveStroke(stroke: Stroke): void {
    activeStrokeRef.current = stroke;
    setActiveStroke(stroke);
  }

  function addPoint(position: Point): void {
    if (padSize !== null) {
      updateActiveStroke([...activeStrokeRef.current, normalizePoint(position, padSize)]);
    }
  }

  function endStroke(): void {
    if (activeStrokeRef.current.length > 0) {
      onStrokeEnd(activeStrokeRef.current);
      updateActiveStroke([]);
    }
  }

  const panGesture = usePanGesture({
    // Activates before the enclosing ScrollView takes the touch.
    minDistance: 0,
    maxPointers: 1,
    onBegin: addPoint,
    onUpdate: addPoint,
    onFinalize: endStroke,
  });
  const visibleStrokes = activeStroke.length > 0 ? [...strokes, activeStroke] : strokes;

  return (
    <GestureDetector gesture={panGesture}>
      <View
        accessible
        role="img"
        aria-label={t(strokes.length > 0 ? 'signature.padSigned' : 'signature.padEmpty')}
        onLayout={event => setPadSize(event.nativeEvent.layout)}
        style={styles.pad}
      >
        <View style={styles.baseline}>
          {visibleStrokes.length === 0 && (
            <Typography color="signatureGuide" align="center">
              {t('signature.placeholder')}
            </Typography>
          )}
        </View>
        <View style={styles.layer}>
          <SignatureStrokes strokes={visibleStrokes} />
        </View>
        <View style={[styles.layer, styles.outline, isInvalid && styles.invalidOutline]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  pad: {
    width: '100%',
    aspectRatio: SIGNATURE_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.signatureBackground,
  },
  baseline: {
    height: '76%',
    justifyContent: 'flex-end',
    marginHorizontal: spacing.xl,
    paddingBottom: spacing.sm,
    borderBottomWidth: sizes.divider,
    borderColor: colors.signatureGuide,
    pointerEvents: 'none',
  },
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  outline: { borderRadius: radii.card, borderWidth: sizes.outline, borderColor: colors.divider },
  invalidOutline: { borderColor: colors.danger },
}));
