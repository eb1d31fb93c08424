// The parts that the cards of the Settings screen are built from.
import { View } from 'react-native'
import { Chip } from '../../components/Chip.jsx'
import { Icon } from '../../components/Icon.jsx'
import { IconTile } from '../../components/IconTile.jsx'
import { SwitchRow } from '../../components/SwitchRow.jsx'
import { Text } from '../../components/Text.jsx'
import { Touchable } from '../../components/Touchable.jsx'

export const CARD_CLASSES = 'rounded-2xl bg-card px-4 py-3'

/** `graphic` replaces the Feather icon named by `icon`. */
export function SettingHeader({ icon, graphic, title, description, action }) {
  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={icon}>{graphic}</IconTile>
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="muted">
          {description}
        </Text>
      </View>
      {action}
    </View>
  )
}

export function SwitchCard({ value, onChange, ...headerProps }) {
  return (
    <SwitchRow label={headerProps.title} isOn={value} onChange={onChange} className={CARD_CLASSES}>
      <SettingHeader {...headerProps} />
    </SwitchRow>
  )
}

export function LinkCard({ onPress, ...headerProps }) {
  return (
    <Touchable
      label={headerProps.title}
      onPress={onPress}
      className={`${CARD_CLASSES} web:hover:bg-input`}
    >
      <SettingHeader
        {...headerProps}
        action={<Icon name="chevron-right" size={18} color="muted" />}
      />
    </Touchable>
  )
}

export function SettingChoices({ label, choices, formatChoice, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-1">
      {choices.map((choice) => (
        <Chip
          key={choice}
          label={formatChoice(choice)}
          isSelected={choice === value}
          onPress={() => onChange(choice)}
          className="grow"
        />
      ))}
    </View>
  )
}
