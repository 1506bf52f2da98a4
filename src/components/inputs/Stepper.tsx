import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { IconButton } from '../buttons/IconButton';
import { Row } from '../layout/Row';

interface StepperProps {
  value: number;
  minimum: number;
  maximum: number;
  step: number;
  decreaseLabel: string;
  increaseLabel: string;
  onChange(value: number): void;
}

export function Stepper({
  value,
  minimum,
  maximum,
  step,
  decreaseLabel,
  increaseLabel,
  onChange,
}: StepperProps): ReactElement {
  return (
    <Row>
      <IconButton
        icon={Minus}
        label={decreaseLabel}
        isDisabled={value <= minimum}
        onPress={() => onChange(Math.max(minimum, value - step))}
      />
      <IconButton
        icon={Plus}
        label={increaseLabel}
        isDisabled={value >= maximum}
        onPress={() => onChange(Math.min(maximum, value + step))}
      />
    </Row>
  );
}
