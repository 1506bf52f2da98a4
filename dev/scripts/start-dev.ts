import { mkdirSync } from 'node:fs';

import { DEV_PORTS, requireFreePorts, runDevProcesses } from './dev-processes';
import { OUTPUT_DIRECTORY } from './paths';
import { getServerEnvironment, runManageCommand, runPython } from './server-process';

// `poetry -C server install` gives console scripts an interpreter path relative to server/.
const DAPHNE_COMMAND = `server/.venv/bin/python -m daphne --verbosity 0 --port ${DEV_PORTS.API} config.asgi:application`;
const CELERY_COMMAND = 'server/.venv/bin/python -m celery --quiet --app config.celery';

async function startDev(): Promise<void> {
  await requireFreePorts();
  runPython(['-m', 'dev.server.prepare_services']);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

  console.log('Migrating the database and adding demo data...');
  runManageCommand(['migrate', '--verbosity', '0']);
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  runManageCommand(['seed_demo_data', '--time-zone', timeZone]);

  const env = getServerEnvironment();
  await runDevProcesses([
    { name: 'api', command: DAPHNE_COMMAND, env },
    { name: 'worker', command: `${CELERY_COMMAND} worker --pool solo`, env },
    { name: 'beat', command: `${CELERY_COMMAND} beat --schedule .output/celerybeat-schedule`, env },
  ]);
}

startDev();
