// The flatten threshold, above an example that shows its effect.
import { MAX_FLATTEN_CHILDREN } from '@pleat/core/settings'
import { View } from 'react-native'
import { Logo } from '../../components/Logo.jsx'
import { FlattenExample } from './FlattenExample.jsx'
import { CARD_CLASSES, SettingChoices, SettingHeader } from './SettingCard.jsx'

const THRESHOLDS = Array.from({ length: MAX_FLATTEN_CHILDREN + 1 }, (_, threshold) => threshold)

const formatThreshold = (threshold) => (threshold === 0 ? 'Off' : String(threshold))

function describeThreshold(threshold) {
  if (threshold === 0) return 'Every folder opens on its own'
  if (threshold === 1) return 'Skip folders that hold only one subfolder'
  return `Merge up to ${threshold} subfolders into one view`
}

export function FlattenCard({ value, onChange }) {
  return (
    <View className={`gap-2 ${CARD_CLASSES}`}>
      <SettingHeader
        graphic={<Logo size={24} />}
        title="Flatten folders"
        description={describeThreshold(value)}
      />
      <SettingChoices
        label="Flatten folders"
        choices={THRESHOLDS}
        formatChoice={formatThreshold}
        value={value}
        onChange={onChange}
      />
      <FlattenExample maxChildren={value} />
    </View>
  )
}
