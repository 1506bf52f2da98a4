import { type FormikHelpers, FormikProvider } from 'formik';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormValidator } from '../../../components/forms/form-validator';
import { ScreenHeader } from '../../../components/headers/ScreenHeader';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { DiscardChangesSheet } from '../../../components/sheets/DiscardChangesSheet';
import { getChangedValues } from '../../../domain/changed-values';
import { useCloseWithToast } from '../../../hooks/useCloseWithToast';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useCreateWorkerMutation, useUpdateWorkerMutation } from '../../../redux/api/workers-api';
import { toAppError } from '../../../services/api/app-error';
import { getErrorMessage } from '../../../services/api/error-message';
import type { Worker } from '../../../services/api/generated/types.gen';
import {
  getWorkerFormValues,
  workerFormSchema,
  type WorkerFormValues,
} from '../../../services/people/worker-form';
import { FormFooter } from '../../common/FormFooter';
import { SyncBanner } from '../../common/SyncBanner';
import { useLiveForm } from '../editor/useLiveForm';
import { AccountNotice } from './AccountNotice';
import { DisableButton } from './DisableButton';
import { WorkerContactButtons } from './WorkerContactButtons';
import { WorkerFields } from './WorkerFields';
import { WorkerLinks } from './WorkerLinks';

const validateForm = createFormValidator(workerFormSchema);

export function WorkerForm({ worker }: { worker?: Worker }): ReactElement {
  const { t } = useTranslation('people', { keyPrefix: 'worker' });
  const closeWithToast = useCloseWithToast();
  const [createWorker] = useCreateWorkerMutation();
  const [updateWorker] = useUpdateWorkerMutation();
  const savedValues = useMemo(() => getWorkerFormValues(worker), [worker]);
  const { formik, isDirty } = useLiveForm({
    savedValues,
    validate: validateForm,
    onSubmit: submitForm,
  });
  const { discardSheetProps, allowRemoval } = useDiscardGuard(isDirty);
  const editTitle = t(worker?.role === 'coordinator' ? 'editCoordinatorTitle' : 'editTitle');

  function saveWorker(values: WorkerFormValues): Promise<Worker> {
    return worker
      ? updateWorker({
          workerId: worker.id,
          changes: getChangedValues(savedValues, values),
        }).unwrap()
      : createWorker(values).unwrap();
  }

  async function submitForm(
    values: WorkerFormValues,
    form: FormikHelpers<WorkerFormValues>,
  ): Promise<void> {
    try {
      const { email, active } = await saveWorker(values);
      const isInvited = active && email !== worker?.email;
      allowRemoval();
      closeWithToast(isInvited ? t('invited', { email }) : t('saved'));
    } catch (error) {
      if (toAppError(error).code !== 'last_coordinator') {
        throw error;
      }
      form.setFieldError('role', getErrorMessage(error));
    }
  }

  return (
    <FormikProvider value={formik}>
      <ScrollScreen
        header={
          <ScreenHeader
            title={worker ? editTitle : t('newTitle')}
            trailing={worker && <DisableButton worker={worker} />}
          />
        }
        banner={<SyncBanner />}
        footer={<FormFooter label={t(worker ? 'save' : 'invite')} />}
      >
        {worker && <AccountNotice worker={worker} />}
        {worker && <WorkerContactButtons worker={worker} />}
        <WorkerFields worker={worker} />
        {worker && <WorkerLinks workerId={worker.id} />}
      </ScrollScreen>
      <DiscardChangesSheet {...discardSheetProps} />
    </FormikProvider>
  );
}
