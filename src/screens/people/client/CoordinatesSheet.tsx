import Crosshair from 'lucide-react-native/icons/crosshair';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components/inputs/TextField';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import type { Coordinates } from '../../../domain/coordinates';
import { parseCoordinates } from '../../../services/people/client-form';

interface CoordinatesSheetProps {
  isVisible: boolean;
  onConfirm(coordinates: Coordinates): void;
  onClose(): void;
}

/** Sets a pin without the map: in a build that has none, or with a screen reader. */
export function CoordinatesSheet({
  isVisible,
  onConfirm,
  onClose,
}: CoordinatesSheetProps): ReactElement {
  const { t } = useTranslation('people', { keyPrefix: 'pin' });
  const [text, setText] = useState('');
  const [rejectedText, setRejectedText] = useState<string>();

  function submitText(): void {
    const coordinates = parseCoordinates(text);
    if (coordinates) {
      onConfirm(coordinates);
      onClose();
    } else {
      setRejectedText(text);
    }
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('enterCoordinates')}
      message={t('coordinatesMessage')}
      confirmLabel={t('coordinatesConfirm')}
      onConfirm={submitText}
      onClose={onClose}
    >
      <TextField
        autoFocus
        label={t('coordinatesLabel')}
        placeholder={t('coordinatesExample')}
        icon={Crosshair}
        value={text}
        error={text === rejectedText ? t('coordinatesInvalid') : undefined}
        // The decimal pads have no minus sign or comma.
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
    </ConfirmSheet>
  );
}
