// The start screen.
import { StatusMessage } from '../../components/StatusMessage.jsx'

export function LibrariesScreen() {
  return <StatusMessage icon="folder" title="Add a folder or network share" />
}
