// A labelled text input with its validation error below it.
import { useState } from 'react'
import { TextInput, View } from 'react-native'
import { colors } from '../theme.js'
import { IconButton } from './IconButton.jsx'
import { MAX_FONT_SCALE, Text } from './Text.jsx'

/** Pleat's inputs hold names and addresses, which the keyboard must not rewrite. */
export const INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  keyboardAppearance: 'dark',
  maxFontSizeMultiplier: MAX_FONT_SCALE,
  placeholderTextColor: colors.muted,
  selectionColor: colors.accent,
}

/** `isInvalid` marks the field without a message, for an error that several fields share. */
export function TextField({
  label,
  error,
  isInvalid = Boolean(error),
  isPassword = false,
  onFocus,
  onBlur,
  className,
  ...props
}) {
  const [isFocused, setIsFocused] = useState(false)
  const [isRevealed, setIsRevealed] = useState(false)
  const validBorderClass = isFocused ? 'border-accent' : 'border-line'

  return (
    <View className={className}>
      <Text variant="caption" weight="medium" color="soft" className="mb-1.5" aria-hidden>
        {label}
      </Text>
      <View
        className={`min-h-12 flex-row items-center rounded-xl border bg-input ${isInvalid ? 'border-bad' : validBorderClass}`}
      >
        <TextInput
          {...INPUT_PROPS}
          aria-label={label}
          aria-invalid={isInvalid}
          secureTextEntry={isPassword && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          className="min-w-0 flex-1 self-stretch rounded-xl px-4 py-2 font-regular text-[16px] text-ink web:outline-none"
          {...props}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off' : 'eye'}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            size={20}
            color="soft"
            className="mr-1"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {error ? (
        <Text variant="caption" color="bad" role="alert" className="mt-1.5">
          {error}
        </Text>
      ) : null}
    </View>
  )
}
