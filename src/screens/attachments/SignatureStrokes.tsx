import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { buildStrokePath, SIGNATURE_IMAGE, type Stroke } from '../../domain/signature';
import { useTheme } from '../../themes/theme-context';

const VIEW_BOX = `0 0 ${SIGNATURE_IMAGE.width} ${SIGNATURE_IMAGE.height}`;

const StrokePath = memo(({ stroke }: { stroke: Stroke }): ReactElement => {
  const { colors } = useTheme();

  return (
    <Path
      d={buildStrokePath(stroke)}
      fill="none"
      stroke={colors.signatureStroke}
      strokeWidth={SIGNATURE_IMAGE.strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

export function SignatureStrokes({ strokes }: { strokes: Stroke[] }): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      {strokes.map((stroke, index) => (
        <StrokePath key={index} stroke={stroke} />
      ))}
    </Svg>
  );
}
