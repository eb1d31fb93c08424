// Why a directory is not live: a banner above its cached listing, or a message in place of one.
import { Banner } from '../../components/Banner.jsx'
import { StatusMessage } from '../../components/StatusMessage.jsx'
import { formatTimeAgo } from '../../format.js'

const OFFLINE_STATES = {
  smb: {
    unreachable: { icon: 'wifi-off', title: 'Share unreachable', actionLabel: 'Retry' },
    'needs-sign-in': { icon: 'lock', title: 'Needs sign-in', actionLabel: 'Sign in' },
  },
  local: {
    unreachable: { icon: 'hard-drive', title: 'Folder unavailable', actionLabel: 'Retry' },
    'needs-sign-in': { icon: 'lock', title: 'Needs access', actionLabel: 'Allow' },
  },
}

const ERROR_STATES = {
  denied: { icon: 'lock', title: 'No access to this folder' },
  'not-found': { icon: 'folder-minus', title: 'Folder not found' },
  'too-large': { icon: 'layers', title: 'This folder is too large' },
}

const UNKNOWN_ERROR_STATE = { icon: 'alert-circle', title: 'Couldn’t open this folder' }

export function OfflineBanner({ root, listedAt, isBusy, onRecover }) {
  const { icon, title, actionLabel } = OFFLINE_STATES[root.kind][root.status]
  return (
    <Banner
      severity="warning"
      icon={icon}
      title={title}
      message={`Listing saved ${formatTimeAgo(listedAt)}`}
      action={{ label: actionLabel, isBusy, onPress: onRecover }}
    />
  )
}

export function FolderError({ root, error, onRecover }) {
  const {
    icon,
    title,
    actionLabel = 'Retry',
  } = OFFLINE_STATES[root.kind][root.status] ?? ERROR_STATES[error.code] ?? UNKNOWN_ERROR_STATE
  return (
    <StatusMessage
      icon={icon}
      title={title}
      message={error.message}
      action={{ label: actionLabel, onPress: onRecover }}
    />
  )
}
