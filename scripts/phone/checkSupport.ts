import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';

export function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

/** Returns standard output. A non-zero exit throws an error that includes standard error. */
export function runCommand(command: string, args: string[]): string {
  return execFileSync(command, args, {
    encoding: 'utf8',
    maxBuffer: 256 * 1024 * 1024,
    stdio: 'pipe',
  });
}

export function runReactNativeCli(args: string[]): string {
  return runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    ...args,
  ]);
}

/** The directory is deleted after the last check of the calling file. */
export function createOutputDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'hereabouts-check-'));
  after(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
