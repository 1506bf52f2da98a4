import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/feedback/toast-context';
import { waitForModalDismissal } from '../../components/sheets/modal-queue';
import { useDevice } from '../../device/device-context';
import { useCreateExportMutation } from '../../redux/api/timesheets-api';
import { getErrorMessage } from '../../services/api/error-message';
import { getPeriodRange, type Period } from '../../services/timesheets/period';

/** The LinkHandler method that receives the export's URL. */
type ExportMethod = 'openUrl' | 'shareUrl';

interface ExportState {
  activeMethod: ExportMethod | null;
  errorMessage: string | undefined;
  startExport(method: ExportMethod): Promise<void>;
}

/** Requests a new URL on each call, since one expires. Unmounting abandons the request. */
export function useExport(period: Period, onComplete: () => void): ExportState {
  const { t } = useTranslation('timesheets');
  const { linkHandler, localeSettings } = useDevice();
  const { showToast } = useToast();
  const [createExport] = useCreateExportMutation();
  const [activeMethod, setActiveMethod] = useState<ExportMethod | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();
  const request = useRef<ReturnType<typeof createExport>>(null);

  useEffect(() => () => request.current?.abort(), []);

  /** iOS cannot dismiss a sheet that is under the share sheet, as the app lock requires. */
  async function shareUrl(url: string): Promise<void> {
    onComplete();
    await waitForModalDismissal();
    await linkHandler.shareUrl(url).catch(() => showToast(t('export.noApp'), 'danger'));
  }

  async function startExport(method: ExportMethod): Promise<void> {
    setActiveMethod(method);
    setErrorMessage(undefined);
    request.current = createExport({
      ...getPeriodRange(period),
      time_zone: localeSettings.getTimeZone(),
    });
    const { data, error } = await request.current;
    if (data && method === 'shareUrl') {
      await shareUrl(data.url);
    } else if (data) {
      await linkHandler
        .openUrl(data.url)
        .then(onComplete, () => setErrorMessage(t('export.noApp')));
    } else {
      setErrorMessage(getErrorMessage(error));
    }
    setActiveMethod(null);
  }

  return { activeMethod, errorMessage, startExport };
}
