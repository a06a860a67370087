import { defineConfig, type ViewportSize } from '@playwright/test';
import path from 'node:path';
import { findChromium } from './e2e/support/chromium';
import {
  IS_SCREENSHOT_SUITE,
  PREVIEW_URL,
  STATE_DIRECTORY,
} from './e2e/support/environment';
import type { PhoneOptions } from './e2e/support/fixtures';

const SMALL_PHONE = { width: 320, height: 568 };
const MEDIUM_PHONE = { width: 390, height: 844 };
const LARGE_PHONE = { width: 430, height: 932 };

function createScreenshotProject(
  colorScheme: 'dark' | 'light',
  viewport: ViewportSize,
  textSizePercent = 100,
) {
  const suffix = textSizePercent === 100 ? '' : `.text${textSizePercent}`;
  return {
    name: `${colorScheme}.${viewport.width}x${viewport.height}${suffix}`,
    testDir: 'e2e/screenshots',
    use: { colorScheme, viewport, textSizePercent, deviceScaleFactor: 2 },
  };
}

const screenshotProjects = [
  createScreenshotProject('light', MEDIUM_PHONE),
  createScreenshotProject('dark', MEDIUM_PHONE),
  createScreenshotProject('light', SMALL_PHONE),
  createScreenshotProject('dark', SMALL_PHONE),
  createScreenshotProject('dark', LARGE_PHONE),
  createScreenshotProject('light', SMALL_PHONE, 200),
];

const testProject = {
  name: 'e2e',
  testDir: 'e2e',
  testIgnore: '**/e2e/screenshots/**',
  use: { viewport: MEDIUM_PHONE },
};

export default defineConfig<PhoneOptions>({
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
