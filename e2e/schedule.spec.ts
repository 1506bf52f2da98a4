import { expect, type Locator } from '@playwright/test';

import {
  createClient,
  createEvent,
  createJob,
  createNote,
  fetchJob,
  getLocalTime,
  getTimeFromNow,
} from './support/builders';
import { findLayoutProblems } from './support/capture-state';
import { test } from './support/fixtures';
import { getJobCard, openJobDetail, selectDay } from './support/schedule-steps';
import { expectText } from './support/screen-steps';
import { createOpenVisit } from './support/visit-builders';

const LARGE_CONTROLS = { isLarge: true, fontScale: 1 };

function getFontSize(text: Locator): Promise<number> {
  return text.evaluate(element => Number.parseFloat(getComputedStyle(element).fontSize));
}

function getHeight(control: Locator): Promise<number> {
  return control.evaluate(element => element.clientHeight);
}

test(
  'large controls enlarge the Schedule and Job detail without cutting off a label',
  { tag: '@acceptance' },
  async ({ coordinator, worker, openPhone }) => {
    const client = await createClient(coordinator, { name: 'Konstantina Papadopoulos-Whitfield' });
    const job = await createJob(coordinator, {
      worker,
      client,
      tasks: ['Prompt morning medication'],
    });
    const phone = await openPhone(worker);
    const clientName = phone.page.getByText(client.name).filter({ visible: true });
    const getButton = (name: string) => phone.page.getByRole('button', { name, exact: true });

    async function measureScreen(buttonName: string) {
      return {
        fontSize: await getFontSize(clientName),
        buttonHeight: await getHeight(getButton(buttonName)),
        problems: await findLayoutProblems(phone.page, LARGE_CONTROLS),
      };
    }

    async function measureScreens() {
      const schedule = await measureScreen('Settings');
      await openJobDetail(phone, job);
      const jobDetail = await measureScreen('Check in');
      await phone.pressButton('Back');
      return { schedule, jobDetail };
    }

    const regular = await measureScreens();
    await phone.pressButton('Settings');
    await phone.page
      .getByRole('switch', { name: 'Large controls and text', checked: false })
      .click();
    await phone.pressButton('Back');
    const large = await measureScreens();

    for (const screenName of ['schedule', 'jobDetail'] as const) {
      expect(large[screenName].fontSize / regular[screenName].fontSize).toBeCloseTo(1.3, 1);
      expect(large[screenName].buttonHeight).toBeGreaterThan(regular[screenName].buttonHeight);
      expect(large[screenName].problems).toEqual([]);
    }
  },
);

test('a cold start offline shows today and seven more days with their details', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  const todayJob = await createJob(coordinator, { worker });
  const client = await createClient(coordinator, {
    name: 'Tuan Pham',
    access_notes: 'Key safe 4821',
  });
  const lastJob = await createJob(coordinator, {
    worker,
    client,
    start: getLocalTime('22:00', 7),
    tasks: ['Prepare supper'],
  });
  const phone = await openPhone(worker);
  await getJobCard(phone, todayJob).waitFor();

  await phone.setAirplaneMode(true);
  await phone.restartApp();

  await expectText(phone, "Offline. Showing what's saved on this phone.");
  await expect(getJobCard(phone, todayJob)).toBeVisible();
  await selectDay(phone, 7);
  await openJobDetail(phone, lastJob);
  await expectText(phone, 'Key safe 4821');
  await expectText(phone, 'Prepare supper');
});

test('a job shows the three latest notes of earlier visits while offline', async ({
  coordinator,
  worker,
  otherWorker,
  openPhone,
}) => {
  const client = await createClient(coordinator);
  for (const dayCount of [1, 2, 3, 4]) {
    const start = getLocalTime('09:00', -dayCount);
    const earlierJob = await createJob(coordinator, { worker: otherWorker, client, start });
    await createNote(otherWorker, earlierJob, `Handover ${dayCount}`, { occurred_at: start });
  }
  const job = await createJob(coordinator, { worker, client });
  const phone = await openPhone(worker);
  await getJobCard(phone, job).waitFor();

  await phone.setAirplaneMode(true);
  await openJobDetail(phone, job);

  await expect(phone.page.getByText(/^Handover \d$/)).toHaveText([
    'Handover 1',
    'Handover 2',
    'Handover 3',
  ]);
  await expectText(phone, 'Dan Lowe · Yesterday, 9:00 am');
});

test('a cancellation replaces the access notes of a job on screen with the reason', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  const client = await createClient(coordinator, { access_notes: 'Key safe 4821' });
  const job = await createJob(coordinator, { worker, client });
  const phone = await openPhone(worker);
  await openJobDetail(phone, job);
  await expectText(phone, 'Key safe 4821');

  await coordinator.api.post(`/jobs/${job.id}/cancel`, { cancellation_reason: 'In hospital.' });

  await expectText(phone, 'In hospital.');
  await expectText(phone, "They aren't shared for a cancelled job.");
  await expect(phone.page.getByText('Key safe 4821')).toBeHidden();
});

test('a refused task result shows Not sent on its card until Retry sends it', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  const job = await createOpenVisit(coordinator, { worker, tasks: ['Prepare breakfast'] });
  const phone = await openPhone(worker);
  const restoreRequests = await phone.failRequests('POST /task-results', 400, 'validation_error');
  await openJobDetail(phone, job);
  await phone.page.getByRole('checkbox', { name: 'Prepare breakfast' }).click();
  await phone.pressButton('Back');
  const retryButton = phone.page.getByRole('button', { name: 'Not sent. Retry' });
  await retryButton.waitFor();

  await restoreRequests();
  await retryButton.click();

  await expect
    .poll(() => fetchJob(coordinator, job))
    .toMatchObject({ tasks: [{ result: 'done' }] });
  await expect(retryButton).toBeHidden();
});

test('a long day opens scrolled to the current job', async ({ coordinator, worker, openPhone }) => {
  const client = await createClient(coordinator, { name: 'Tuan Pham' });
  const starts = Array.from({ length: 12 }, (_, index) => getTimeFromNow(-30 * (index + 1)));
  for (const start of starts) {
    const visit = await createOpenVisit(coordinator, {
      worker,
      client,
      start,
      durationMinutes: 15,
    });
    await createEvent(worker, visit, 'check_out', { time: visit.scheduled_end });
  }
  const currentJob = await createJob(coordinator, { worker });

  const phone = await openPhone(worker);

  await expect(getJobCard(phone, currentJob)).toBeInViewport({ ratio: 1 });
});
