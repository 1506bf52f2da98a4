import { randomUUID } from 'node:crypto';

import moment from 'moment';

import { zRole } from '../../src/services/api/generated/zod.gen';
import { buildClient, buildJob, buildProfile, buildTask } from '../testing/api-builders';
import type { Account, Organisation } from './route';

const SAMPLE_VISITS = [
  {
    client: { name: 'Margaret Hale' },
    offsetMinutes: 10,
    tasks: ['Help with shower', 'Prepare a meal'],
  },
  { client: { name: 'Ron Hale' }, offsetMinutes: 70, tasks: ['Prompt medication'] },
  {
    client: {
      name: 'Tuan Pham',
      address: '8 Banksia Lane, Thornbury',
      suburb: 'Thornbury',
      lat: -37.757,
      lng: 145.005,
    },
    offsetMinutes: 180,
    tasks: ['Weekly shopping'],
  },
];

interface Login {
  email: string;
  password: string;
  role: string;
  display_name: string;
}

/** Returns the accounts of a new organisation that has `logins` and nothing else. */
export function createOrganisationAccounts(logins: Login[]): Account[] {
  const organisationId = randomUUID();
  const organisation: Organisation = {
    profiles: [],
    clients: [],
    jobs: [],
    messages: [],
    readMessageIds: new Set(),
    visitRecordIds: new Set(),
    noteCountsAtQuery: new Map(),
  };
  return logins.map(({ email, password, role, display_name }) => {
    const profile = buildProfile({
      id: randomUUID(),
      org_id: organisationId,
      role: zRole.parse(role),
      email,
      display_name,
    });
    organisation.profiles.push(profile);
    return { profile, organisation, password };
  });
}

/** Gives the account one-hour jobs in the next few hours. The first two are back to back. */
export function addSampleJobs({ profile, organisation }: Account): void {
  const now = moment().startOf('minute');
  for (const visit of SAMPLE_VISITS) {
    const client = buildClient({ ...visit.client, org_id: profile.org_id });
    const start = moment(now).add(visit.offsetMinutes, 'minutes');
    const job = buildJob({
      client,
      org_id: profile.org_id,
      worker_id: profile.id,
      worker_name: profile.display_name,
      scheduled_start: start.toISOString(),
      scheduled_end: moment(start).add(1, 'hour').toISOString(),
    });
    job.tasks = visit.tasks.map((label, position) =>
      buildTask({ label, position, job_id: job.id }),
    );
    organisation.clients.push(client);
    organisation.jobs.push(job);
  }
}
