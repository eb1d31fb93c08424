// Finds the programs that the desktop relies on and does not ship.
import path from 'node:path'
import which from 'which'

// An ordinary user's PATH lacks sbin, and a program started from the Dock lacks Homebrew.
const EXTRA_SEARCH_DIRECTORIES = [
  '/usr/local/sbin',
  '/usr/sbin',
  '/sbin',
  '/opt/homebrew/bin',
  '/opt/homebrew/sbin',
]

const { HOME, LOCALAPPDATA, PROGRAMFILES, 'PROGRAMFILES(X86)': PROGRAMFILES_X86 } = process.env

const BROWSER_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'microsoft-edge',
]
const BROWSER_PATHS = {
  darwin: ['Chromium', 'Google Chrome', 'Microsoft Edge'].flatMap((name) =>
    ['', HOME].map((prefix) => `${prefix}/Applications/${name}.app/Contents/MacOS/${name}`),
  ),
  win32: [
    'Chromium\\Application\\chrome.exe',
    'Google\\Chrome\\Application\\chrome.exe',
    'Microsoft\\Edge\\Application\\msedge.exe',
  ].flatMap((file) =>
    [LOCALAPPDATA, PROGRAMFILES, PROGRAMFILES_X86].map((prefix) => `${prefix}\\${file}`),
  ),
}

function getBrowserCandidates() {
  if (process.env.PLEAT_CHROMIUM) return [process.env.PLEAT_CHROMIUM]
  return [...BROWSER_COMMANDS, ...(BROWSER_PATHS[process.platform] ?? [])]
}

/**
 * @param {string} name A command. 'chromium' also finds Chrome and Edge, or, when PLEAT_CHROMIUM
 *   is set, only the browser that it names.
 * @returns {string | null} The program's path.
 */
export function findProgram(name) {
  const searchPath = [process.env.PATH, ...EXTRA_SEARCH_DIRECTORIES]
    .filter(Boolean)
    .join(path.delimiter)
  for (const candidate of name === 'chromium' ? getBrowserCandidates() : [name]) {
    const programPath = which.sync(candidate, { path: searchPath, nothrow: true })
    if (programPath) return programPath
  }
  return null
}

export function reportMissingFfmpeg() {
  if (findProgram('ffmpeg') && findProgram('ffprobe')) return
  console.log('FFmpeg is not installed, so videos have no thumbnails and some formats do not play.')
}
