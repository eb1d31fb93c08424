// The command line and temporary profile that make Chromium a private, offline app window.
import { mkdir, mkdtemp, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'

const CHROMIUM_FLAGS = [
  '--window-size=1280,800',
  '--force-dark-mode',
  '--no-first-run',
  '--no-default-browser-check',
  '--autoplay-policy=no-user-gesture-required',
  // The profile stores no secrets, so Chromium must not prompt for the OS keyring.
  '--password-store=basic',
  '--use-mock-keychain',
  '--disable-background-networking',
  '--disable-breakpad',
  '--disable-component-update',
  '--disable-extensions',
  '--disable-sync',
  '--disable-features=DnsOverHttpsUpgrade,MediaRouter,Translate',
]

// Chromium would otherwise offer to save a share's password in the profile.
const PREFERENCES = {
  credentials_enable_service: false,
  profile: { password_manager_leak_detection: false },
}

/** @returns {Promise<string>} The path of a new profile directory, which the caller removes. */
export async function createProfileDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'pleat-profile-'))
  await mkdir(path.join(directory, 'Default'))
  await writeFile(path.join(directory, 'Default', 'Preferences'), JSON.stringify(PREFERENCES))
  return directory
}

export const getChromiumArgs = ({ url, profileDirectory }) => [
  `--app=${url}`,
  `--user-data-dir=${profileDirectory}`,
  // Some Chromium services ignore --disable-background-networking. This routes every non-loopback
  // request to the window server, whose Host check rejects it.
  `--proxy-server=${new URL(url).origin}`,
  ...CHROMIUM_FLAGS,
]
