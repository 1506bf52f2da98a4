import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { IconButton } from '../../components/buttons/IconButton';
import { createFormValidator, getCharacterLimit } from '../../components/forms/form-validator';
import { CharacterCounter } from '../../components/inputs/CharacterCounter';
import { TextField } from '../../components/inputs/TextField';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { FieldFrame } from '../../components/inputs/FieldFrame';
import { getMessageDraftKey } from '../../domain/messages';
import { useTextDraft } from '../../hooks/useDraft';
import { useAppDispatch } from '../../redux/hooks';
import { sendMessage } from '../../redux/messages/message-thunks';
import { getErrorMessage } from '../../services/api/error-message';
import { zMessageWriteRequest } from '../../services/api/generated/zod.gen';
import { spacing } from '../../themes/sizes';

const BODY_LIMIT = getCharacterLimit(zMessageWriteRequest.shape.body);
const COUNTER_THRESHOLD = BODY_LIMIT * 0.8;
// With the keyboard open, a taller input would push the Send button off a small screen.
const MAX_INPUT_HEIGHT_RATIO = 0.17;

const validateMessage = createFormValidator(zMessageWriteRequest.pick({ body: true }));

interface MessageComposerProps {
  workerId: string;
  onSend(): void;
}

export function MessageComposer({ workerId, onSend }: MessageComposerProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { height: windowHeight } = useWindowDimensions();
  const [text, setText, clearText] = useTextDraft(getMessageDraftKey(workerId));
  const [storageError, setStorageError] = useState<string>();
  const body = text.trim();
  const lengthError = body === '' ? undefined : validateMessage({ body }).body;
  const canSend = body !== '' && lengthError === undefined;

  function submitMessage(): void {
    try {
      dispatch(sendMessage(workerId, body));
    } catch (error) {
      setStorageError(getErrorMessage(error));
      return;
    }
    setStorageError(undefined);
    clearText();
    onSend();
  }

  return (
    <FieldFrame
      label={t('actions.message')}
      labelVariant="hidden"
      error={lengthError ?? storageError}
    >
      {Array.from(body).length >= COUNTER_THRESHOLD && (
        <Row justify="flex-end">
          <CharacterCounter text={body} characterLimit={BODY_LIMIT} />
        </Row>
      )}
      <Row align="flex-end" style={styles.inputRow}>
        <Column isFlexible>
          <TextField
            isPill
            multiline
            minLineCount={1}
            label={t('actions.message')}
            labelVariant="hidden"
            value={text}
            onChangeText={setText}
            isInvalid={lengthError !== undefined}
            style={{ maxHeight: windowHeight * MAX_INPUT_HEIGHT_RATIO }}
          />
        </Column>
        <IconButton
          tone={canSend ? 'primary' : 'neutral'}
          icon={SendHorizontal}
          label={t('actions.send')}
          isDisabled={!canSend}
          onPress={submitMessage}
        />
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // Separates the input from the tab bar's action button.
  inputRow: { marginBottom: spacing.sm },
});
