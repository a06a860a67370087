import { defineConfig } from '@playwright/test';
import path from 'node:path';
import { findChromium } from './e2e/support/chromium';
import {
  IS_SCREENSHOT_SUITE,
  PREVIEW_URL,
  STATE_DIRECTORY,
} from './e2e/support/environment';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

const screenshotProjects = (['light', 'dark'] as const).flatMap(colorScheme =>
  [LARGE_PHONE, SMALL_PHONE].map(viewport => ({
    name: `${colorScheme}.${viewport.width}x${viewport.height}`,
    testDir: 'e2e/screenshots',
    use: { colorScheme, viewport, deviceScaleFactor: 2 },
  })),
);

const testProject = {
  name: 'e2e',
  testDir: 'e2e',
  testIgnore: '**/e2e/screenshots/**',
  use: { viewport: LARGE_PHONE },
};

export default defineConfig({
  projects: IS_SCREENSHOT_SUITE ? screenshotProjects : [testProject],
  globalSetup: './e2e/support/globalSetup.ts',
  outputDir: path.join(STATE_DIRECTORY, 'results'),
  // Every test resets the one database.
  workers: 1,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost',
        '--autoplay-policy=no-user-gesture-required',
        // Only WebGL uses the emulated GPU; compositing on it is several times slower.
        '--disable-gpu-compositing',
        '--enable-unsafe-swiftshader',
      ],
    },
  },
});
