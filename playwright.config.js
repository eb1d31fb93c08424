// The browser tests run the desktop window in the installed Chromium.
import { defineConfig } from '@playwright/test'
import { findProgram } from './packages/desktop/host/programs.js'

const DISABLED_FEATURES = [
  // These start a renderer for the address bar of each context, at over a CPU second per test.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // The switch replaces Playwright's, so this repeats what affects the network or automation.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
]

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/global-setup.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Gestures and playback run in real time, so a stalled machine can fail a correct test.
  retries: process.env.CI ? 2 : 0,
  workers: 3,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findProgram('chromium') ?? undefined,
      args: [`--disable-features=${DISABLED_FEATURES.join()}`],
    },
  },
})
