import { type FormikHelpers, FormikProvider, useFormik } from 'formik';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeCard } from '../../components/cards/NoticeCard';
import { createFormValidator } from '../../components/forms/form-validator';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { DiscardChangesSheet } from '../../components/sheets/DiscardChangesSheet';
import type { RecordedVisit } from '../../domain/recorded-visit';
import { useCloseWithToast } from '../../hooks/useCloseWithToast';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRequestId } from '../../hooks/useRequestId';
import { useReviewEventMutation } from '../../redux/api/exceptions-api';
import { useCreateCorrectionMutation } from '../../redux/api/visit-record-api';
import { getErrorMessage } from '../../services/api/error-message';
import { showSubmitError } from '../../services/api/form-errors';
import type { Job } from '../../services/api/generated/types.gen';
import {
  buildCorrectionFields,
  type CorrectionFormValues,
  getCorrectionFormValues,
  getCorrectionSchema,
  isVoidingCorrection,
} from '../../services/corrections/correction-form';
import { FormFooter } from '../common/FormFooter';
import { SyncBanner } from '../common/SyncBanner';
import { CorrectionFields } from './CorrectionFields';
import { VisitTimesCard } from './VisitTimesCard';

interface CorrectionFormProps {
  job: Job;
  visit: RecordedVisit;
  acceptedEventId?: string;
}

export function CorrectionForm({ job, visit, acceptedEventId }: CorrectionFormProps): ReactElement {
  const { t } = useTranslation('record', { keyPrefix: 'correction' });
  const closeWithToast = useCloseWithToast();
  const [createCorrection] = useCreateCorrectionMutation();
  const [reviewEvent] = useReviewEventMutation();
  const getRequestId = useRequestId();
  const formik = useFormik({
    initialValues: getCorrectionFormValues(job, visit),
    validate: values => createFormValidator(getCorrectionSchema(values))(values),
    onSubmit: submitForm,
  });
  const { discardSheetProps, allowRemoval } = useDiscardGuard(formik.dirty);

  async function submitForm(
    values: CorrectionFormValues,
    form: FormikHelpers<CorrectionFormValues>,
  ): Promise<void> {
    let isCorrectionSaved = false;
    form.setStatus(undefined);
    try {
      await createCorrection({
        id: getRequestId(values),
        job_id: job.id,
        worker_id: visit.workerId,
        ...buildCorrectionFields(values),
      }).unwrap();
      isCorrectionSaved = true;
      if (acceptedEventId) {
        await reviewEvent({ eventId: acceptedEventId, review: 'accepted' }).unwrap();
      }
      allowRemoval();
      closeWithToast(
        t(acceptedEventId && !isVoidingCorrection(values) ? 'savedAndAccepted' : 'saved'),
      );
    } catch (error) {
      if (isCorrectionSaved) {
        form.setStatus(t('errors.acceptFailed', { error: getErrorMessage(error) }));
      } else {
        showSubmitError(error, form);
      }
    }
  }

  return (
    <FormikProvider value={formik}>
      <ScrollScreen
        header={
          <ScreenHeader
            title={t(acceptedEventId ? 'acceptTitle' : 'title')}
            subtitle={job.client.name}
          />
        }
        banner={<SyncBanner />}
        footer={<FormFooter label={t(acceptedEventId ? 'saveAndAccept' : 'save')} />}
      >
        {acceptedEventId && (
          <NoticeCard icon={ClockAlert} tone="warning" message={t('acceptMessage')} />
        )}
        <VisitTimesCard job={job} visit={visit} />
        <CorrectionFields job={job} />
      </ScrollScreen>
      <DiscardChangesSheet {...discardSheetProps} />
    </FormikProvider>
  );
}
