import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCoordinatorProfile, getTimeFromNow } from '../../../dev/testing/api-builders';
import { fillField } from '../../../dev/testing/fill-field';
import { pressControl } from '../../../dev/testing/press-control';
import { flushUpdates, renderScreen } from '../../../dev/testing/render-with-store';
import { buildPageResponse, createDeferredHandler } from '../../../dev/testing/test-http';
import { createTestServer } from '../../../dev/testing/test-server';
import { buildTimesheet } from '../../../dev/testing/timesheet-builders';
import { TimesheetsScreen } from './TimesheetsScreen';

const EXPORT_RESPONSE = {
  status: 201,
  body: { url: 'https://doorstep.test/exports/visits.csv', expires_at: getTimeFromNow(10) },
};

function renderTimesheets(timesheets = [buildTimesheet()]) {
  const server = createTestServer();
  server.setHandler('GET /timesheets', () => buildPageResponse(timesheets));
  server.setHandler('POST /exports', () => EXPORT_RESPONSE);
  return renderScreen('Timesheets', TimesheetsScreen, undefined, {
    server,
    profile: buildCoordinatorProfile(),
  });
}

it("exports the displayed range in the phone's time zone", async () => {
  const { device, server } = await renderTimesheets();
  device.controls.setState({ timeZone: 'Australia/Sydney' });
  await pressControl('Previous week');

  await pressControl('Export');
  await pressControl('Download');

  expect(server.getRequests('POST /exports')[0]?.body).toEqual({
    ...server.getRequests('GET /timesheets')[1]?.query,
    time_zone: 'Australia/Sydney',
  });
});

it('opens nothing when the sheet closes before the export arrives', async () => {
  const { device, server } = await renderTimesheets();
  const { handler, sendResponse } = createDeferredHandler();
  server.setHandler('POST /exports', handler);
  await pressControl('Export');
  fireEvent.press(await screen.findByRole('button', { name: 'Download' }));

  await pressControl('Close');
  await flushUpdates(() => sendResponse(EXPORT_RESPONSE));

  expect(device.controls.getState().openedUrls).toEqual([]);
});

it('reports that no app can open the export', async () => {
  const { device } = await renderTimesheets();
  device.controls.setState({ canOpenUrls: false });

  await pressControl('Export');
  await pressControl('Download');

  expect(screen.getByText(/No app on this phone/)).toBeOnTheScreen();
});

it('filters a long list by worker name', async () => {
  const timesheets = Array.from({ length: 7 }, () => buildTimesheet());
  await renderTimesheets([...timesheets, buildTimesheet({ worker_name: 'Dan Lowe' })]);

  await fillField('Search workers', 'lowe ');

  expect(screen.getByText('Dan Lowe')).toBeOnTheScreen();
  expect(screen.queryByText('Maya Okafor')).toBeNull();
});

it('closes the export sheet before it opens the share sheet', async () => {
  const { device } = await renderTimesheets();
  const shareUrl = jest
    .spyOn(device.linkHandler, 'shareUrl')
    .mockReturnValue(new Promise(() => {}));

  await pressControl('Export');
  fireEvent.press(await screen.findByRole('button', { name: 'Share link' }));
  await waitFor(() => expect(shareUrl).toHaveBeenCalled());

  expect(screen.queryByText('Share link')).toBeNull();
});
