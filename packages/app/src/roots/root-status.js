// How a root's kind and status are presented.

const STATUSES = {
  unknown: { color: 'muted', smb: 'Checking', local: 'Checking' },
  ok: { color: 'good', smb: 'Online', local: 'Available' },
  unreachable: { color: 'bad', smb: 'Unreachable', local: 'Unavailable' },
  'needs-sign-in': { color: 'caution', smb: 'Needs sign-in', local: 'Needs access' },
}

export function getRootStatus({ status, kind }) {
  return { label: STATUSES[status][kind], color: STATUSES[status].color }
}

export const getRootIcon = ({ kind }) => (kind === 'smb' ? 'server' : 'hard-drive')
