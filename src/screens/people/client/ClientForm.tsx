import { useNavigation } from '@react-navigation/native';
import { type FormikHelpers, FormikProvider } from 'formik';
import Archive from 'lucide-react-native/icons/archive';
import { type ReactElement, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';

import { PillButton } from '../../../components/buttons/PillButton';
import { NoticeCard } from '../../../components/cards/NoticeCard';
import { useToast } from '../../../components/feedback/toast-context';
import { createFormValidator } from '../../../components/forms/form-validator';
import { ScreenHeader } from '../../../components/headers/ScreenHeader';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { DiscardChangesSheet } from '../../../components/sheets/DiscardChangesSheet';
import { getChangedValues } from '../../../domain/changed-values';
import { useCloseWithToast } from '../../../hooks/useCloseWithToast';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useRequestId } from '../../../hooks/useRequestId';
import { useCreateClientMutation, useUpdateClientMutation } from '../../../redux/api/clients-api';
import type { Client } from '../../../services/api/generated/types.gen';
import {
  clientFormSchema,
  type ClientFormValues,
  getClientChanges,
  getClientFormValues,
  getPinState,
} from '../../../services/people/client-form';
import { FormFooter } from '../../common/FormFooter';
import { SyncBanner } from '../../common/SyncBanner';
import { useLiveForm } from '../editor/useLiveForm';
import { ArchiveButton } from './ArchiveButton';
import { ClientFields } from './ClientFields';
import { ClientLinks } from './ClientLinks';

const validateForm = createFormValidator(clientFormSchema);

interface ClientFormProps {
  client?: Client;
  hasSaved: boolean;
  onSaved(client: Client): void;
}

export function ClientForm({ client, hasSaved, onSaved }: ClientFormProps): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const navigation = useNavigation();
  const { showToast } = useToast();
  const closeWithToast = useCloseWithToast();
  const getRequestId = useRequestId();
  const [createClient] = useCreateClientMutation();
  const [updateClient] = useUpdateClientMutation();
  const scrollRef = useRef<ScrollView>(null);
  const locationOffset = useRef(0);
  const savedValues = useMemo(() => getClientFormValues(client), [client]);
  const { formik, isDirty } = useLiveForm({
    savedValues,
    validate: validateForm,
    onSubmit: submitForm,
  });
  const { discardSheetProps, allowRemoval } = useDiscardGuard(isDirty);

  function saveClient(values: ClientFormValues): Promise<Client> {
    const { pin, ...fields } = values;
    return client
      ? updateClient({ clientId: client.id, changes: getClientChanges(values, client) }).unwrap()
      : createClient({ id: getRequestId(values), ...fields, ...pin }).unwrap();
  }

  async function submitForm(
    values: ClientFormValues,
    form: FormikHelpers<ClientFormValues>,
  ): Promise<void> {
    const needsLookup = getPinState(values, client).status === 'unsaved_address';
    const savedClient = await saveClient(values);
    if (needsLookup) {
      showToast(t('client.saved'));
      // Text typed while the request was in flight is kept.
      form.setValues(currentValues => ({
        ...getClientFormValues(savedClient),
        ...getChangedValues(values, currentValues),
      }));
      onSaved(savedClient);
      Keyboard.dismiss();
      scrollRef.current?.scrollTo({ y: locationOffset.current, animated: false });
    } else {
      allowRemoval();
      closeWithToast(t('client.saved'));
    }
  }

  return (
    <FormikProvider value={formik}>
      <ScrollScreen
        scrollRef={scrollRef}
        header={
          <ScreenHeader
            title={t(client ? 'client.editTitle' : 'client.newTitle')}
            trailing={client && <ArchiveButton client={client} />}
          />
        }
        banner={<SyncBanner />}
        footer={
          hasSaved && !isDirty ? (
            <PillButton label={t('common:actions.done')} onPress={navigation.goBack} />
          ) : (
            <FormFooter label={t('client.save')} />
          )
        }
      >
        {client?.archived && (
          <NoticeCard
            icon={Archive}
            tone="warning"
            title={t('client.archivedTitle')}
            message={t('client.archivedMessage')}
          />
        )}
        <ClientFields
          client={client}
          onLocationLayout={event => {
            locationOffset.current = event.nativeEvent.layout.y;
          }}
        />
        {client && <ClientLinks client={client} />}
      </ScrollScreen>
      <DiscardChangesSheet {...discardSheetProps} />
    </FormikProvider>
  );
}
