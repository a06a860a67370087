import { existsSync, readFileSync } from 'node:fs';
import type { Plugin } from 'vite';

/** Serves the local SMTP inbox, as JSON lines, to the control panel. */
export function createInboxPlugin(inboxPath: string): Plugin {
  return {
    name: 'inbox',
    configureServer(server) {
      server.middlewares.use('/inbox', (_request, response) => {
        response.setHeader('Content-Type', 'text/plain; charset=utf-8');
        response.end(existsSync(inboxPath) ? readFileSync(inboxPath) : '');
      });
    },
  };
}
