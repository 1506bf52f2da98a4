import { expect } from '@playwright/test';
import moment from 'moment';

import { getLocalTime } from './support/builders';
import { test } from './support/fixtures';
import type { Phone } from './support/phone';
import { chooseDate, expectText } from './support/screen-steps';
import { createCorrection, createOpenVisit, createVisit } from './support/visit-builders';

const VERIFIED_VISIT = { clientName: 'Margaret Hale', checkInTime: '05:02', checkOutTime: '05:58' };
const FLAGGED_VISIT = {
  clientName: 'Edith Moreau',
  checkInTime: '07:00',
  checkOutTime: '07:30',
  isFlagged: true,
};

/** Matches a comma that is outside quotes. */
const CSV_SEPARATOR = /,(?=(?:[^"]*"[^"]*")*[^"]*$)/;

function expectTotal({ page }: Phone, name: string): Promise<void> {
  return expect(page.getByLabel(name, { exact: true }).filter({ visible: true })).toBeVisible();
}

/** Waits for the phone to open or share a URL, and downloads it without credentials. */
async function downloadRows(
  phone: Phone,
  urlField: 'openedUrls' | 'sharedUrls',
): Promise<Record<string, string>[]> {
  const getUrls = async () => (await phone.getDeviceState())[urlField];
  await expect.poll(getUrls).toHaveLength(1);
  const response = await fetch((await getUrls())[0]!);
  const lines = (await response.text()).trimEnd().split('\r\n');
  const [columnNames, ...rows] = lines.map(line =>
    line.split(CSV_SEPARATOR).map(cell => cell.replace(/^"|"$/g, '')),
  );
  return rows.map(row => Object.fromEntries(row.map((cell, index) => [columnNames![index], cell])));
}

test('both roles see the same hours, with unresolved time apart until it is resolved', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  await createVisit(coordinator, { worker, ...VERIFIED_VISIT });
  const flaggedJob = await createVisit(coordinator, { worker, ...FLAGGED_VISIT });
  const openJob = await createOpenVisit(coordinator, { worker });
  const workerPhone = await openPhone(worker);
  await workerPhone.pressButton('Settings');
  await workerPhone.pressButton(/^My hours.*56 min this week/);
  const coordinatorPhone = await openPhone(coordinator);
  await coordinatorPhone.pressButton('Timesheets');

  for (const phone of [workerPhone, coordinatorPhone]) {
    await expectTotal(phone, '56 min, 1 verified visit');
    await expectText(phone, '30 min unresolved');
    await expectText(phone, '2 visits are still open or being reviewed');
  }

  await coordinator.api.post(`/events/${flaggedJob.events[0]!.id}/review`, { review: 'accepted' });
  await createCorrection(coordinator, openJob, ['08:15', '08:55']);

  for (const phone of [workerPhone, coordinatorPhone]) {
    await expectTotal(phone, '2 h 6 min, 3 verified visits');
    await expect(phone.page.getByText('unresolved')).toHaveCount(0);
  }
});

test("a range of 93 days leads to a worker's days and to a visit's record", async ({
  coordinator,
  worker,
  openPhone,
}) => {
  await createVisit(coordinator, { worker, ...VERIFIED_VISIT });
  const phone = await openPhone(coordinator);
  await phone.pressButton('Timesheets');
  await phone.pressButton(/This week/);
  await chooseDate(phone, 'First day', getLocalTime('00:00', -92));
  await chooseDate(phone, 'Last day', getLocalTime('00:00'));
  await phone.pressButton('Show hours');

  await phone.pressButton(/Maya Okafor.*56 min.*1 visit/);
  await expectText(phone, 'By day');
  await expectText(phone, '93 days');
  await phone.pressButton(/^Margaret Hale.*5:02 – 5:58 am/);

  await expect(phone.page.getByRole('heading', { name: 'Margaret Hale' })).toBeVisible();
});

test('the export opens a CSV with one row for each visit', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  await createVisit(coordinator, { worker, ...VERIFIED_VISIT, clientName: '=1+1' });
  await createVisit(coordinator, { worker, ...FLAGGED_VISIT });
  const phone = await openPhone(coordinator);
  await phone.pressButton('Timesheets');

  await phone.pressButton('Export');
  await phone.pressButton('Download');

  expect(await downloadRows(phone, 'openedUrls')).toMatchObject([
    {
      date: moment().format('YYYY-MM-DD'),
      service_type: 'Personal care',
      client_name: "'=1+1",
      worker_name: 'Maya Okafor',
      start: expect.stringContaining('05:02'),
      end: expect.stringContaining('05:58'),
      minutes: '56',
      verification: 'verified',
      check_in_latitude: expect.stringMatching(/^-37\.\d+$/),
    },
    { client_name: 'Edith Moreau', verification: 'pending', flags: 'outside_fence' },
  ]);
});

test('a shared export link downloads without a sign-in', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  const job = await createVisit(coordinator, { worker, ...VERIFIED_VISIT });
  const phone = await openPhone(coordinator);
  await phone.pressButton('Timesheets');

  await phone.pressButton('Export');
  await phone.pressButton('Share link');

  expect(await downloadRows(phone, 'sharedUrls')).toMatchObject([{ job_id: job.id }]);
});
