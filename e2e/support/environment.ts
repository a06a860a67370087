import path from 'node:path';
import { REPOSITORY_DIRECTORY } from '../../scripts/dev/serverCommands';

const RATE_LIMIT_NAMES = [
  'CODES_PER_ADDRESS',
  'CODES_PER_IP',
  'WRONG_CODES',
  'REQUESTS',
  'UPLOADS',
  'SPOTS',
  'COMMENTS',
  'FOLLOWS',
  'REPORTS',
  'EXPORTS',
];

/** Runs with different values share no port, database, Redis key or file. */
const PORT_BASE = Number(process.env.E2E_PORT_BASE ?? 18000);

export const IS_SCREENSHOT_SUITE = process.env.E2E_SUITE === 'screenshots';
const RUN_NAME = `${IS_SCREENSHOT_SUITE ? 'screenshots' : 'e2e'}_${PORT_BASE}`;

export const PORTS = {
  API_PORT: PORT_BASE,
  SMTP_PORT: PORT_BASE + 1,
  PREVIEW_PORT: PORT_BASE + 2,
};
export const API_URL = `http://localhost:${PORTS.API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PORTS.PREVIEW_PORT}`;

export const STATE_DIRECTORY = path.join(
  REPOSITORY_DIRECTORY,
  '.local',
  RUN_NAME,
);
export const MEDIA_DIRECTORY = path.join(STATE_DIRECTORY, 'media');

const databaseUrl = new URL(
  process.env.DATABASE_URL ?? 'postgresql://localhost',
);
databaseUrl.pathname = `/hereabouts_${RUN_NAME}`;
export const DATABASE_URL = databaseUrl.href;

export const SERVER_ENVIRONMENT: NodeJS.ProcessEnv = {
  ...process.env,
  ...Object.fromEntries(
    Object.entries(PORTS).map(([name, port]) => [name, String(port)]),
  ),
  ...Object.fromEntries(
    RATE_LIMIT_NAMES.map(name => [`RATE_LIMIT__${name}`, '10000/second']),
  ),
  DATABASE_URL,
  MEDIA_DIRECTORY,
  STATE_DIRECTORY,
  PUBLIC_BASE_URL: API_URL,
  SMTP_URL: `smtp://127.0.0.1:${PORTS.SMTP_PORT}`,
  REDIS_KEY_PREFIX: `hereabouts_${RUN_NAME}`,
};
