import { useField } from 'formik';
import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '../../components/buttons/TextButton';
import { FieldFrame } from '../../components/inputs/FieldFrame';
import type { Stroke } from '../../domain/signature';
import { SignaturePad } from './SignaturePad';

export function SignatureField({ name }: { name: string }): ReactElement {
  const { t } = useTranslation('attachments');
  const [{ value: strokes }, meta, { setValue }] = useField<Stroke[]>(name);
  const error = meta.touched ? meta.error : undefined;

  return (
    <FieldFrame
      label={t('signature.padLabel')}
      error={error}
      labelTrailing={
        <TextButton
          isCompact
          icon={Eraser}
          label={t('signature.clear')}
          isDisabled={strokes.length === 0}
          onPress={() => setValue([])}
        />
      }
    >
      <SignaturePad
        strokes={strokes}
        isInvalid={error !== undefined}
        onStrokeEnd={stroke => setValue([...strokes, stroke])}
      />
    </FieldFrame>
  );
}
