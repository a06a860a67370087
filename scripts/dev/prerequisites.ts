import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import { SERVER_DIRECTORY } from './serverCommands';

const CONNECT_TIMEOUT_MS = 2000;

export async function isListening(
  host: string,
  port: number,
): Promise<boolean> {
  const socket = net.connect(port, host);
  try {
    await once(socket, 'connect', {
      signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS),
    });
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

async function checkService(
  name: string,
  variable: string,
  defaultPort: number,
): Promise<string[]> {
  const { hostname, port } = new URL(
    process.env[variable] || 'tcp://localhost',
  );
  const servicePort = Number(port || defaultPort);
  // A URL without a host names a Unix socket, which the server's own error covers.
  return !hostname || (await isListening(hostname, servicePort))
    ? []
    : [
        `${name} does not answer at ${hostname}:${servicePort}. Start it, or set ${variable}.`,
      ];
}

/** Returns one message per problem. Each of `ports` must be free. */
export async function findMissingPrerequisites(
  ports: [variable: string, port: number][],
): Promise<string[]> {
  const problems = [
    ...(await checkService('PostgreSQL', 'DATABASE_URL', 5432)),
    ...(await checkService('Redis', 'REDIS_URL', 6379)),
  ];
  if (!existsSync(path.join(SERVER_DIRECTORY, '.venv/bin/celery'))) {
    problems.push(
      "The server's packages are not installed. Run: poetry --directory server install",
    );
  }
  for (const program of ['ffmpeg', 'ffprobe']) {
    if (spawnSync(program, ['-version']).error) {
      problems.push(`${program} is not on PATH. Install ffmpeg.`);
    }
  }
  for (const [variable, port] of ports) {
    if (await isListening('localhost', port)) {
      problems.push(`Port ${port} is in use. Free it, or set ${variable}.`);
    }
  }
  return problems;
}
