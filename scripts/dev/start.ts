import { concurrently } from 'concurrently';
import { spawnSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import accounts from '../../server/dev/accounts.json';
import { findMissingPrerequisites, isListening } from './prerequisites';
import {
  SERVER_COMMANDS,
  SERVER_DIRECTORY,
  VITE_COMMAND,
} from './serverCommands';

const READY_POLL_INTERVAL_MS = 250;

const ports = {
  API_PORT: Number(process.env.API_PORT ?? 8000),
  SMTP_PORT: Number(process.env.SMTP_PORT ?? 8025),
  PREVIEW_PORT: Number(process.env.PREVIEW_PORT ?? 5173),
  METRO_PORT: Number(process.env.METRO_PORT ?? 8081),
};
process.env.PUBLIC_BASE_URL ??= `http://localhost:${ports.API_PORT}`;

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function prepareDatabase(): void {
  console.log('Preparing the database. The first run also seeds it.');
  const { status } = spawnSync(SERVER_COMMANDS.prepare, {
    cwd: SERVER_DIRECTORY,
    shell: true,
    stdio: 'inherit',
  });
  if (status !== 0) {
    exitWithMessage(
      'The database could not be prepared; the cause is above. The role in DATABASE_URL must be able to create databases.',
    );
  }
}

async function printAddressesWhenReady(): Promise<void> {
  for (const port of Object.values(ports)) {
    while (!(await isListening('localhost', port))) {
      await sleep(READY_POLL_INTERVAL_MS, undefined, { ref: false });
    }
  }
  const logins = accounts.map(
    ({ email, handle }) => `  ${email.padEnd(24)}@${handle}`,
  );
  console.log(`
Hereabouts is running. Ctrl-C stops it.

  Preview  http://localhost:${ports.PREVIEW_PORT}
  API      ${process.env.PUBLIC_BASE_URL}
  Metro    http://localhost:${ports.METRO_PORT}

Test logins. The code appears here and beside the preview:

${logins.join('\n')}
`);
}

async function startDevelopmentProcesses(): Promise<void> {
  const problems = await findMissingPrerequisites(Object.entries(ports));
  if (problems.length > 0) {
    exitWithMessage(problems.join('\n'));
  }
  prepareDatabase();

  const cwd = SERVER_DIRECTORY;
  const { result } = concurrently(
    [
      { name: 'api', command: SERVER_COMMANDS.api, cwd },
      { name: 'worker', command: `${SERVER_COMMANDS.worker} --beat`, cwd },
      { name: 'inbox', command: SERVER_COMMANDS.inbox, cwd },
      { name: 'preview', command: `${VITE_COMMAND} dev` },
      {
        name: 'metro',
        command: `react-native start --no-interactive --port ${ports.METRO_PORT}`,
      },
    ],
    {
      killOthersOn: ['failure', 'success'],
      prefixColors: ['auto'],
      padPrefix: true,
    },
  );
  printAddressesWhenReady();
  await result.catch(() => process.exit(1));
}

startDevelopmentProcesses();
