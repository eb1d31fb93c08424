// The menu of a video's audio tracks, and of its embedded and sidecar subtitles.
import { View } from 'react-native'
import { MenuRow } from '../../components/MenuRow.jsx'
import { Sheet } from '../../components/Sheet.jsx'
import { Text } from '../../components/Text.jsx'
import { usePlayback, usePlaybackState } from '../use-playback.js'

const SUBTITLES_OFF = { id: null, label: 'Off', isSidecar: false }

export function TrackSheet({ onClose }) {
  const { selectAudioOption, selectSubtitleOption } = usePlayback()
  const { audioOptions, audioOptionId, subtitleOptions, subtitleOptionId } = usePlaybackState()

  return (
    <Sheet title="Audio and subtitles" onClose={onClose}>
      <OptionGroup
        title="Audio"
        options={audioOptions}
        selectedId={audioOptionId}
        emptyText="No audio tracks."
        onSelect={selectAudioOption}
      />
      <OptionGroup
        title="Subtitles"
        options={subtitleOptions.length > 0 ? [SUBTITLES_OFF, ...subtitleOptions] : []}
        selectedId={subtitleOptionId}
        emptyText="No subtitles. To add some, put an .srt or .vtt file with the video’s name in its folder."
        onSelect={(option) => selectSubtitleOption(option === SUBTITLES_OFF ? null : option)}
      />
    </Sheet>
  )
}

function OptionGroup({ title, options, selectedId, emptyText, onSelect }) {
  return (
    <View className="border-t border-line pt-4">
      <Text variant="caption" weight="semibold" color="muted" className="px-5 pb-1 uppercase">
        {title}
      </Text>
      {options.length === 0 ? (
        <Text variant="label" weight="regular" color="soft" className="px-5 pb-4 pt-1">
          {emptyText}
        </Text>
      ) : (
        <View role="radiogroup" aria-label={title}>
          {options.map((option) => (
            <MenuRow
              key={option.id}
              label={option.label}
              detail={option.isSidecar ? 'Subtitle file' : null}
              isSelected={option.id === selectedId}
              onPress={() => onSelect(option)}
            />
          ))}
        </View>
      )}
    </View>
  )
}
