import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'server');

/** Shell commands to run in `SERVER_DIRECTORY`. */
export const SERVER_COMMANDS = {
  prepare: '.venv/bin/python -m dev.prepare',
  api: '.venv/bin/python -m dev.serve',
  worker: '.venv/bin/celery --quiet --app dev.worker worker',
  purgeJobs: '.venv/bin/celery --app dev.worker purge --force',
  inbox: '.venv/bin/python -m dev.inbox',
};

/** Runs in `REPOSITORY_DIRECTORY`, followed by `dev`, `build` or `preview`. */
export const VITE_COMMAND =
  // The config imports the app's TypeScript modules, which only the bundling loader can do.
  'env VITE_CONFIG_NATIVE_IGNORE_WARNING=true ' +
  'node_modules/.bin/vite --config dev/vite.config.mts --configLoader bundle --logLevel warn';
