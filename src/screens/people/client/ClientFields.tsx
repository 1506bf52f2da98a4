import Hash from 'lucide-react-native/icons/hash';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import Signpost from 'lucide-react-native/icons/signpost';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent, TextInput } from 'react-native';

import { FormTextField } from '../../../components/forms/FormTextField';
import { Column } from '../../../components/layout/Column';
import type { Client } from '../../../services/api/generated/types.gen';
import { NameField } from '../editor/NameField';
import { PinCard } from './PinCard';

interface ClientFieldsProps {
  client?: Client;
  /** Reports the layout of the address with its map. */
  onLocationLayout(event: LayoutChangeEvent): void;
}

export function ClientFields({ client, onLocationLayout }: ClientFieldsProps): ReactElement {
  const { t } = useTranslation('people', { keyPrefix: 'client' });
  const addressRef = useRef<TextInput>(null);

  // Autofill is off because it would offer the coordinator's own name and address.
  return (
    <>
      <NameField
        name="name"
        label={t('name')}

        onSubmitEditing={() => addressRef.current?.focus()}
      />
      <Column gap="md" onLayout={onLocationLayout}>
        <FormTextField
          ref={addressRef}
          name="address"
          label={t('address')}
          icon={MapPin}
          multiline
          minLineCount={1}
          submitBehavior="blurAndSubmit"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <PinCard client={client} />
      </Column>
      <FormTextField
        name="suburb"
        label={t('suburb')}
        hint={t('suburbHint')}
        icon={Signpost}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
      />
      <FormTextField
        name="access_notes"
        label={t('accessNotes')}
        hint={t('accessNotesHint')}
        icon={KeyRound}
        multiline
        minLineCount={2}
      />
      <FormTextField
        name="care_notes"
        label={t('careNotes')}
        icon={HeartHandshake}
        multiline
        minLineCount={2}
      />
      <FormTextField
        name="external_id"
        label={t('externalId')}
        hint={t('externalIdHint')}
        icon={Hash}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </>
  );
}
