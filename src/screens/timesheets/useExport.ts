import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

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
  const [createExport] = useCreateExportMutation();
  const [activeMethod, setActiveMethod] = useState<ExportMethod | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();
  const request = useRef<ReturnType<typeof createExport>>(null);

  useEffect(() => () => request.current?.abort(), []);

  async function startExport(method: ExportMethod): Promise<void> {
    setActiveMethod(method);
    setErrorMessage(undefined);
    request.current = createExport({
      ...getPeriodRange(period),
      time_zone: localeSettings.getTimeZone(),
    });
    const { data, error } = await request.current;
    if (data) {
      await linkHandler[method](data.url).then(onComplete, () =>
        setErrorMessage(t('export.noApp')),
      );
    } else {
      setErrorMessage(getErrorMessage(error));
    }
    setActiveMethod(null);
  }

  return { activeMethod, errorMessage, startExport };
}
