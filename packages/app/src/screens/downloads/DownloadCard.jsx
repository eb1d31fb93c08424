// One download: its state and progress, with pause, resume, cancel or delete.
import { View } from 'react-native'
import { Icon } from '../../components/Icon.jsx'
import { IconButton } from '../../components/IconButton.jsx'
import { ProgressBar } from '../../components/ProgressBar.jsx'
import { Text } from '../../components/Text.jsx'
import { Thumbnail } from '../../components/Thumbnail.jsx'
import { formatBytes } from '../../format.js'
import { useLibrary } from '../../hooks/platform.js'
import { ItemCell } from '../../lists/ItemCell.jsx'
import { showErrorToast } from '../../toast.js'

const PAUSE_ACTION = { verb: 'Pause', icon: 'pause', method: 'pauseDownload' }
const RESUME_ACTION = { verb: 'Resume', icon: 'play', method: 'resumeDownload' }

const STATES = {
  queued: { icon: 'clock', color: 'muted', action: PAUSE_ACTION },
  running: { icon: 'arrow-down-circle', color: 'accent', action: PAUSE_ACTION },
  paused: { icon: 'pause-circle', color: 'caution', action: RESUME_ACTION },
  failed: { icon: 'alert-circle', color: 'bad', action: { ...RESUME_ACTION, icon: 'rotate-cw' } },
  done: { icon: 'check-circle', color: 'good' },
}

const FAILURE_REASONS = {
  unreachable: 'Network lost',
  auth: 'Signed out',
  'disk-full': 'Storage full',
}

function formatStatus({ state, bytesDone, bytesTotal, errorCode }, fraction) {
  const percent = `${Math.floor(fraction * 100)}%`
  if (state === 'queued') return `Waiting · ${formatBytes(bytesTotal)}`
  if (state === 'running') return `${formatBytes(bytesDone)} of ${formatBytes(bytesTotal)}`
  if (state === 'paused') return `Paused at ${percent}`
  if (state === 'failed') return `${FAILURE_REASONS[errorCode] ?? 'Failed'} at ${percent}`
  return formatBytes(bytesTotal)
}

export function DownloadCard({ download, onDelete }) {
  const library = useLibrary()
  const { item, state, bytesDone, bytesTotal, error, errorCode } = download
  const { icon, color, action } = STATES[state]
  const isDone = state === 'done'
  const fraction = bytesTotal > 0 ? bytesDone / bytesTotal : 0
  const status = formatStatus(download, fraction)

  return (
    <View className="mx-3 mb-2 rounded-xl bg-card web:hover:bg-input">
      <View className="flex-row items-center pr-1">
        <ItemCell
          item={item}
          labelParts={[item.name, status]}
          isDimmable={false}
          className="flex-1 flex-row items-center gap-3 rounded-xl py-3 pl-3"
        >
          <Thumbnail item={item} className="h-11 w-14 rounded-lg min-[384px]:w-[72px]" />
          <View className="flex-1 gap-0.5">
            <Text variant="label" numberOfLines={1}>
              {item.name}
            </Text>
            <View className="flex-row items-center gap-1.5">
              <Icon name={icon} size={13} color={color} />
              <Text
                variant="caption"
                color={state === 'failed' ? 'bad' : 'soft'}
                className="flex-1"
              >
                {status}
              </Text>
            </View>
          </View>
        </ItemCell>
        {action && (
          <IconButton
            icon={action.icon}
            label={`${action.verb} ${item.name}`}
            size={20}
            onPress={() => library[action.method](item.id).catch(showErrorToast)}
          />
        )}
        <IconButton
          icon={isDone ? 'trash-2' : 'x'}
          label={`${isDone ? 'Delete' : 'Cancel'} ${item.name}`}
          size={20}
          color="muted"
          onPress={onDelete}
        />
      </View>
      {!isDone && (
        <View className="gap-2 px-3 pb-3">
          <ProgressBar fraction={fraction} label={item.name} color={color} />
          {state === 'failed' && !FAILURE_REASONS[errorCode] && (
            <Text variant="caption" color="soft">
              {error}
            </Text>
          )}
        </View>
      )}
    </View>
  )
}
