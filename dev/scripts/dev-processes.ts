import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';

import accounts from '../accounts.json';
import { exitWithError } from './exit-with-error';
import { ROOT_DIRECTORY } from './paths';
import { isPortListening, waitForPort } from './ports';

export const DEV_PORTS = { Preview: 5173, API: 8000, Metro: 8081 };

const APP_COMMANDS = [
  { name: 'metro', command: `react-native start --no-interactive --port ${DEV_PORTS.Metro}` },
  { name: 'preview', command: `vite dev/preview --port ${DEV_PORTS.Preview} --logLevel warn` },
];

export async function requireFreePorts(): Promise<void> {
  for (const [name, port] of Object.entries(DEV_PORTS)) {
    if (await isPortListening(port)) {
      exitWithError(`Port ${port} (${name}) is in use. Stop the process that listens on it.`);
    }
  }
}

function printAddressesAndLogins(): void {
  const addressLines = Object.entries(DEV_PORTS).map(
    ([name, port]) => `  ${name.padEnd(9)}http://localhost:${port}`,
  );
  const loginLines = accounts.map(
    ({ email, password, role, organisation }) =>
      `  ${email.padEnd(20)}${password.padEnd(16)}${role.padEnd(13)}${organisation}`,
  );
  console.log(`\nDoorstep is running. Press Ctrl-C to stop it.\n\n${addressLines.join('\n')}`);
  console.log(`\nLogins (e-mail, password, role, organisation)\n\n${loginLines.join('\n')}\n`);
}

/** Runs `serverCommands`, Metro and the preview. Stops all of them when one exits, or on Ctrl-C. */
export async function runDevProcesses(serverCommands: ConcurrentlyCommandInput[]): Promise<void> {
  const { result } = concurrently([...serverCommands, ...APP_COMMANDS], {
    cwd: ROOT_DIRECTORY,
    killOthersOn: ['success', 'failure'],
    prefixColors: 'auto',
  });
  result.then(
    () => process.exit(0),
    () => process.exit(1),
  );
  await Promise.all(Object.values(DEV_PORTS).map(port => waitForPort(port)));
  printAddressesAndLogins();
}
