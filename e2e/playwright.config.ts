import { defineConfig } from '@playwright/test';
import { findChromium } from './support/chromium';

export default defineConfig({
  globalSetup: './support/servePreview.ts',
  workers: 1,
  // A retry gets a new browser, and is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 240_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  projects: [
    { name: 'journeys', testDir: 'journeys', use: { contextOptions: { reducedMotion: 'reduce' } } },
    { name: 'screens', testDir: 'screens' },
    { name: 'deployment', testDir: 'deployment' },
  ],
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    // With these, WebRTC also gives real addresses, which need no mDNS to resolve.
    permissions: ['camera', 'microphone'],
    launchOptions: {
      executablePath: findChromium(),
      // Pass no `--disable-features`: it would replace the list that Playwright relies on.
      args: [
        '--disable-background-networking',
        '--enable-unsafe-swiftshader',
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        '--allow-loopback-in-peer-connection',
        '--autoplay-policy=no-user-gesture-required',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ],
    },
  },
});
