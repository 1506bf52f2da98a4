import { requireFreePorts, runDevProcesses } from './dev-processes';

async function startDevFake(): Promise<void> {
  await requireFreePorts();
  await runDevProcesses([{ name: 'fake-api', command: 'tsx dev/fake-api/main.ts' }]);
}

startDevFake();
