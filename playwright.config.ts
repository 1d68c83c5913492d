import { defineConfig } from '@playwright/test';
import which from 'which';

/** A zone in which it is between 09:00 and 10:00 now, so that no run crosses midnight and every run shows a morning. */
function findMorningTimezone(): string {
  const offsetHours = ((9 - new Date().getUTCHours() + 35) % 24) - 11;
  return offsetHours === 0 ? 'UTC' : `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

// Workers and the server inherit the first value.
process.env.E2E_TIMEZONE ??= findMorningTimezone();
process.env.TZ = process.env.E2E_TIMEZONE;

export default defineConfig({
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 240_000 },
  ],
  fullyParallel: true,
  forbidOnly: true,
  workers: '100%',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: process.env.E2E_TIMEZONE,
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: {
    command: 'node --import tsx dev/endToEndMain.ts',
    cwd: 'server',
    wait: { stdout: /Listening on port (?<e2e_port>\d+)/ },
    timeout: 180_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
  },
});
