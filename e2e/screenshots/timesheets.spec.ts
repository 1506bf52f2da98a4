import { createAccount } from '../support/accounts';
import { getLocalTime, queryEvent } from '../support/builders';
import { captureState, captureWithText } from '../support/capture-state';
import { test } from '../support/fixtures';
import { chooseDate, expectText } from '../support/screen-steps';
import { openMyHours } from '../support/timesheet-steps';
import { createCorrection, createOpenVisit, createVisit } from '../support/visit-builders';

test('hours and timesheets with demo data', async ({ demo, openPhone }) => {
  const workerPhone = await openPhone(demo.worker);
  await openMyHours(workerPhone);
  await captureWithText(workerPhone, 'By day', 'my-hours');

  const phone = await openPhone(demo.coordinator);
  await phone.pressButton('Timesheets');
  await captureWithText(phone, 'By worker', 'timesheets');

  await phone.pressButton('Export');
  await captureWithText(phone, 'Share link', 'export');
  await phone.failRequests('POST /exports');
  await phone.pressButton('Download');
  await captureWithText(phone, 'Something went wrong at our end', 'export-error');
  await phone.pressButton('Close');

  await phone.pressButton('Previous week');
  await phone.page.getByLabel('Search workers').fill('Zebedee');
  await captureState(phone, 'timesheets-no-matches');
  await phone.pressButton('Clear search');

  await phone.pressButton(/Last week/);
  await captureWithText(phone, 'Choose dates', 'timesheets-dates');
  await chooseDate(phone, 'First day', getLocalTime('00:00', -120));
  await captureState(phone, 'timesheets-dates-invalid');
});

test('timesheets from loading to every visit state', async ({
  organisation,
  coordinator,
  openPhone,
}) => {
  const phone = await openPhone(coordinator);
  const restoreRequests = await phone.failRequests('/timesheets');
  const releaseRequests = await phone.stallRequests('/timesheets');
  await phone.pressButton('Timesheets');
  await captureState(phone, 'timesheets-loading');
  await releaseRequests();
  await captureWithText(phone, "We couldn't load this", 'timesheets-error');
  await restoreRequests();
  await phone.pressButton('Try again');
  await captureWithText(phone, 'No visits on these dates', 'timesheets-empty');

  const worker = await createAccount(organisation, 'worker', 'Alexandrina Featherstonehaugh');
  const createHourVisit = (clientName: string, hour: string, isFlagged = false) =>
    createVisit(coordinator, {
      worker,
      clientName,
      checkInTime: `${hour}:00`,
      checkOutTime: `${hour}:55`,
      isFlagged,
    });
  const queriedJob = await createHourVisit('Konstantina Papadopoulos-Whitfield', '04', true);
  await queryEvent(coordinator, queriedJob.events[0]!, 'Where did you meet?');
  await createCorrection(coordinator, await createHourVisit('Ida Berg', '05'), ['04:55', '06:00']);
  await createCorrection(coordinator, await createHourVisit('Ron Hale', '06'), null);
  await createHourVisit('Edith Moreau', '07', true);
  await createVisit(coordinator, { worker, clientName: 'Tuan Pham', checkInTime: '08:30' });
  await captureWithText(phone, '3 visits are still open', 'timesheets-long-name');
  await phone.pressButton(/Alexandrina.*1 visit/);
  await phone.page.getByText('By day').evaluate(heading => heading.scrollIntoView());
  await captureState(phone, 'worker-hours');
});

test('hours with an unsent check-out', async ({ coordinator, worker, openPhone }) => {
  await createOpenVisit(coordinator, { worker });
  const phone = await openPhone(worker);
  await phone.stallRequests('POST /events');
  await phone.pressButton('Check out');
  await phone.pressButton('Confirm check-out');
  await openMyHours(phone);
  await expectText(phone, 'By day');
  await phone.page.getByText(/^Checked out at/).waitFor({ state: 'hidden' });
  await captureState(phone, 'my-hours-unsent');

  await phone.setAirplaneMode(true);
  await phone.pressButton('Previous week');
  await captureWithText(phone, "Can't reach Doorstep", 'my-hours-offline');
});
