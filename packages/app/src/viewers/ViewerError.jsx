// The error state of a viewer, with Retry unless the error is permanent.
import { isPermanentError } from '@pleat/core/drivers'
import { StatusMessage } from '../components/StatusMessage.jsx'
import { getKindInfo } from '../kinds.js'

const TITLES_BY_KIND = { image: 'Can’t show this picture', pdf: 'Can’t open this PDF' }

export function ViewerError({ item, error, onRetry }) {
  const isUnreachable = error.code === 'unreachable'
  return (
    <StatusMessage
      icon={isUnreachable ? 'wifi-off' : getKindInfo(item).icon}
      title={TITLES_BY_KIND[item.kind]}
      message={error.message}
      action={isPermanentError(error.code) ? undefined : { label: 'Retry', onPress: onRetry }}
    />
  )
}
