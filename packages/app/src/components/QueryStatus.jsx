// The loading or error state of a query that has no data to show.
import { StatusMessage } from './StatusMessage.jsx'

export function QueryStatus({ query, errorTitle }) {
  if (!query.error) return <StatusMessage isLoading />
  return (
    <StatusMessage
      icon="alert-circle"
      title={errorTitle}
      message={query.error.message}
      action={{ label: 'Retry', onPress: () => query.refetch() }}
    />
  )
}
