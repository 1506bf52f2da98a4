import { expect } from '@playwright/test';

import { createClient, listJobs } from './support/builders';
import { test } from './support/fixtures';
import { fillNewJob } from './support/job-steps';

const LOCAL_DAY_CASES = [
  { timezoneId: 'America/Los_Angeles', utcOffset: '-08:00', time: '17:00', label: '5:00 pm' },
  { timezoneId: 'Australia/Sydney', utcOffset: '+11:00', time: '08:00', label: '8:00 am' },
];

for (const { timezoneId, utcOffset, time, label } of LOCAL_DAY_CASES) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test(`a job at ${time} is on its local date, not its UTC date`, async ({
      coordinator,
      worker,
      openPhone,
    }) => {
      const noon = new Date(`2027-02-10T12:00${utcOffset}`);
      await createClient(coordinator);
      const phone = await openPhone(coordinator, { time: noon });

      await fillNewJob(phone, time);
      await phone.pressButton('Save job');

      await expect(phone.page.getByText('Job saved')).toBeVisible();
      const [job] = await listJobs(coordinator, noon);
      expect(new Date(job!.scheduled_start)).toEqual(new Date(`2027-02-10T${time}${utcOffset}`));
      await phone.pressButton(/Margaret Hale.*Maya Okafor/);
      await expect(phone.page.getByRole('button', { name: 'Date, Wed 10 Feb' })).toBeVisible();
      await expect(phone.page.getByRole('button', { name: `Start, ${label}` })).toBeVisible();
      const { page: workerPage } = await openPhone(worker, { time: noon });
      await expect(workerPage.getByRole('tab', { name: 'has jobs' })).toHaveAccessibleName(
        /Wednesday 10\sFebruary/,
      );
    });
  });
}
