// The smb.conf of a private Samba server, and the server variants that Pleat is tested against.

const SIGNED = { 'server signing': 'mandatory' }
const ENCRYPTED = { 'server smb encrypt': 'required' }
const MAP_TO_GUEST = { 'map to guest': 'bad user' }
const pinDialect = (dialect) => ({ 'server min protocol': dialect, 'server max protocol': dialect })

const VARIANTS = {
  default: {},
  signed: { global: SIGNED },
  encrypted: { global: ENCRYPTED },
  'encrypted-share': { share: ENCRYPTED },
  '2.0.2': { global: pinDialect('SMB2_02') },
  '2.1-signed': { global: { ...pinDialect('SMB2_10'), ...SIGNED } },
  '3.0.2-signed': { global: { ...pinDialect('SMB3_02'), ...SIGNED } },
  '3.0.2-encrypted': { global: { ...pinDialect('SMB3_02'), ...ENCRYPTED } },
  '3.1.1': { global: pinDialect('SMB3_11') },
  'few-credits': { global: { 'smb2 max credits': 8, 'smb2 max read': 131072 } },
  guest: { global: MAP_TO_GUEST, share: { 'guest ok': 'yes' } },
  'guest-denied': { global: MAP_TO_GUEST },
  smb1: { global: pinDialect('NT1') },
}

/** The variants on which valid credentials can list and read. */
export const SUPPORTED_VARIANTS = Object.keys(VARIANTS).filter(
  (name) => name !== 'guest-denied' && name !== 'smb1',
)

function formatSection(name, settings) {
  const lines = Object.entries(settings).map(([key, value]) => `${key} = ${value}\n`)
  return `[${name}]\n${lines.join('')}`
}

/** All server state goes to `stateDirectory`, so the system's Samba setup is not used. */
export function formatSambaConfig(options) {
  const { stateDirectory, host, port, share, directory, variant, unixUser, settings } = options
  if (!VARIANTS[variant]) throw new Error(`Unknown Samba variant "${variant}"`)
  const globalSection = formatSection('global', {
    interfaces: host,
    'bind interfaces only': 'yes',
    'smb ports': port,
    'disable netbios': 'yes',
    'multicast dns register': 'no',
    'load printers': 'no',
    // RPC helpers leave the process group, so they would outlive the server.
    'rpc start on demand helpers': 'no',
    'private dir': stateDirectory,
    'lock directory': stateDirectory,
    'state directory': stateDirectory,
    'cache directory': stateDirectory,
    'pid directory': stateDirectory,
    'ncalrpc dir': `${stateDirectory}/rpc`,
    'log file': `${stateDirectory}/log.smbd`,
    // Level 2 logs failed authentications only.
    'log level': '0 auth_audit:2',
    'username map': `${stateDirectory}/users.map`,
    'guest account': unixUser,
    ...VARIANTS[variant].global,
    ...settings,
  })
  const shareSettings = { path: directory, 'read only': 'yes', ...VARIANTS[variant].share }
  return globalSection + formatSection(share, shareSettings)
}
