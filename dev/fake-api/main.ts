import logins from '../accounts.json';
import { DEV_PORTS } from '../scripts/dev-processes';
import type { Account } from './route';
import { addSampleJobs, createOrganisationAccounts } from './seed';
import { startFakeApi } from './server';

function createDevAccounts(organisationName: string): Account[] {
  return createOrganisationAccounts(
    logins.filter(login => login.organisation === organisationName),
  );
}

const demoAccounts = createDevAccounts('demo');
const demoWorker = demoAccounts.find(({ profile }) => profile.role === 'worker');
if (demoWorker) {
  addSampleJobs(demoWorker);
}
startFakeApi([...demoAccounts, ...createDevAccounts('empty')], DEV_PORTS.API);
