import { useNavigation } from '@react-navigation/native';
import { FormikProvider, useFormik } from 'formik';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../components/buttons/PillButton';
import { TextButton } from '../../components/buttons/TextButton';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { useToast } from '../../components/feedback/toast-context';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { MapPanelScreen } from '../../components/maps/MapPanelScreen';
import { DiscardChangesSheet } from '../../components/sheets/DiscardChangesSheet';
import {
  buildLocationEvidence,
  type ExceptionInput,
  getLocationOutcome,
  type LocationReading,
  requiresReason,
} from '../../domain/location-outcome';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLocationReading } from '../../hooks/useLocationReading';
import type { EventKind, Job } from '../../services/api/generated/types.gen';
import { buildLocationMap } from '../common/location-map';
import { ExceptionFields } from './ExceptionFields';
import { LocationActions } from './LocationActions';
import { LocationRationale } from './LocationRationale';
import { LocationSummary } from './LocationSummary';
import { useRecordEvent } from './useRecordEvent';
import { useScrollToError } from './useScrollToError';
import { validateExceptionInput } from './visit-validation';

const EMPTY_INPUT: ExceptionInput = { reason: null, text: '' };

interface LocationCheckProps {
  job: Job;
  kind: EventKind;
  initialReading?: LocationReading;
  offeredJobId?: string;
}

export function LocationCheck({
  job,
  kind,
  initialReading,
  offeredJobId,
}: LocationCheckProps): ReactElement {
  const { t } = useTranslation(['visit', 'common']);
  const navigation = useNavigation();
  const { showToast } = useToast();
  const location = useLocationReading(initialReading);
  const { recordEvent, errorMessage } = useRecordEvent(job.id, kind, offeredJobId);
  const [isRationaleDeclined, setIsRationaleDeclined] = useState(false);

  const reading = location.isLocating ? null : location.reading;
  const fix = reading?.fix ?? null;
  const outcome = reading && getLocationOutcome(reading, job.client);
  const isRationaleVisible =
    reading?.permission === 'requestable' &&
    !location.hasRequestedPermission &&
    !isRationaleDeclined;
  const mapContent = useMemo(() => buildLocationMap(job.client, fix), [job.client, fix]);

  const formik = useFormik({
    initialValues: EMPTY_INPUT,
    validate: input => (outcome === null ? {} : validateExceptionInput(outcome, input)),
    onSubmit: confirmEvent,
  });
  const { discardSheetProps, allowRemoval } = useDiscardGuard(formik.values.text.trim() !== '');
  const scrollRef = useScrollToError(
    formik.submitCount,
    !formik.isValid || errorMessage !== undefined,
  );

  async function confirmEvent(input: ExceptionInput): Promise<void> {
    const freshReading = await location.getFreshReading();
    const freshOutcome = getLocationOutcome(freshReading, job.client);
    if (!navigation.isFocused()) {
      return;
    }
    if (freshOutcome !== outcome && requiresReason(freshOutcome)) {
      showToast(t('location.changed'), 'info');
      return;
    }
    allowRemoval();
    recordEvent(buildLocationEvidence(freshOutcome, freshReading.fix, input));
  }

  return (
    <FormikProvider value={formik}>
      <MapPanelScreen
        header={<ScreenHeader title={t(`${kind}.title`)} subtitle={job.client.name} />}
        map={{
          ...mapContent,
          accessibilityLabel: t('location.mapLabel', { address: job.client.address }),
        }}
        scrollRef={scrollRef}
        footer={
          isRationaleVisible ? (
            <>
              <PillButton
                label={t('common:actions.continue')}
                onPress={location.requestPermission}
              />
              <TextButton
                label={t('common:actions.notNow')}
                color="text"
                onPress={() => setIsRationaleDeclined(true)}
              />
            </>
          ) : (
            <LocationActions
              kind={kind}
              outcome={outcome}
              location={location}
              onConfirm={formik.submitForm}
            />
          )
        }
      >
        {isRationaleVisible ? (
          <LocationRationale />
        ) : (
          <>
            <LocationSummary step={outcome ?? 'locating'} client={job.client} fix={fix} />
            {outcome !== null && <ExceptionFields outcome={outcome} />}
            <ErrorNotice message={errorMessage} />
          </>
        )}
      </MapPanelScreen>
      <DiscardChangesSheet {...discardSheetProps} />
    </FormikProvider>
  );
}
