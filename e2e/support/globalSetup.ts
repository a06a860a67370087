import { exec, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import {
  findMissingPrerequisites,
  isListening,
} from '../../scripts/dev/prerequisites';
import {
  REPOSITORY_DIRECTORY,
  SERVER_COMMANDS,
  SERVER_DIRECTORY,
  VITE_COMMAND,
} from '../../scripts/dev/serverCommands';
import {
  IS_SCREENSHOT_SUITE,
  PORTS,
  SERVER_ENVIRONMENT,
  STATE_DIRECTORY,
} from './environment';
import { isSnapshotCurrent, restoreSnapshot, saveSnapshot } from './snapshot';

const LOG_PATH = path.join(STATE_DIRECTORY, 'server.log');
const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 200;

async function runCommand(command: string, cwd: string): Promise<void> {
  await promisify(exec)(command, { cwd, env: SERVER_ENVIRONMENT });
}

async function prepareDatabase(): Promise<void> {
  if (await isSnapshotCurrent()) {
    return restoreSnapshot();
  }
  for (const name of ['media', 'media_snapshot']) {
    fs.rmSync(path.join(STATE_DIRECTORY, name), {
      recursive: true,
      force: true,
    });
  }
  await runCommand(`${SERVER_COMMANDS.prepare} --empty`, SERVER_DIRECTORY);
  if (IS_SCREENSHOT_SUITE) {
    await runCommand(SERVER_COMMANDS.prepare, SERVER_DIRECTORY);
    await runCommand(SERVER_COMMANDS.purgeJobs, SERVER_DIRECTORY);
  }
  await saveSnapshot();
}

/** The scheduler is not started: a periodic job could run while a test resets the database. */
function startProcesses(): ChildProcess[] {
  fs.writeFileSync(LOG_PATH, '');
  const logFile = fs.openSync(LOG_PATH, 'a');
  const startProcess = (command: string, cwd: string): ChildProcess =>
    spawn(`exec ${command}`, {
      cwd,
      env: SERVER_ENVIRONMENT,
      shell: true,
      stdio: ['ignore', logFile, logFile],
    });
  return [
    startProcess(SERVER_COMMANDS.api, SERVER_DIRECTORY),
    startProcess(SERVER_COMMANDS.worker, SERVER_DIRECTORY),
    startProcess(SERVER_COMMANDS.inbox, SERVER_DIRECTORY),
    startProcess(`${VITE_COMMAND} preview`, REPOSITORY_DIRECTORY),
  ];
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

async function waitUntilListening(children: ChildProcess[]): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  for (const port of Object.values(PORTS)) {
    while (!(await isListening('localhost', port))) {
      if (!children.every(isRunning) || Date.now() > deadline) {
        throw new Error(
          `Nothing listens on port ${port}:\n${fs.readFileSync(LOG_PATH, 'utf8')}`,
        );
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }
}

async function stopProcesses(children: ChildProcess[]): Promise<void> {
  await Promise.all(
    children.filter(isRunning).map(child => {
      child.kill('SIGKILL');
      return once(child, 'exit');
    }),
  );
}

/** Resolves to the teardown function. */
export default async function startServers(): Promise<() => Promise<void>> {
  const problems = await findMissingPrerequisites(
    Object.values(PORTS).map(port => ['E2E_PORT_BASE', port]),
  );
  if (problems.length > 0) {
    throw new Error(problems.join('\n'));
  }
  fs.mkdirSync(STATE_DIRECTORY, { recursive: true });
  await Promise.all([
    prepareDatabase(),
    runCommand(`${VITE_COMMAND} build`, REPOSITORY_DIRECTORY),
  ]);

  const children = startProcesses();
  await waitUntilListening(children).catch(async error => {
    await stopProcesses(children);
    throw error;
  });
  return () => stopProcesses(children);
}
