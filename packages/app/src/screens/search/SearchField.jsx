// The search query input, with a button that clears it.
import { useRef, useState } from 'react'
import { TextInput, View } from 'react-native'
import { Icon } from '../../components/Icon.jsx'
import { IconButton } from '../../components/IconButton.jsx'
import { SEARCH_LABEL } from '../../components/SearchEntry.jsx'
import { INPUT_PROPS } from '../../components/TextField.jsx'

export function SearchField({ value, onChangeText }) {
  const inputRef = useRef(null)
  const [isFocused, setIsFocused] = useState(false)

  const clearQuery = () => {
    onChangeText('')
    inputRef.current.focus()
  }

  return (
    <View
      className={`min-h-11 flex-row items-center rounded-full border bg-input pl-4 ${isFocused ? 'border-accent' : 'border-line'}`}
    >
      <Icon name="search" size={18} color="soft" />
      <TextInput
        {...INPUT_PROPS}
        ref={inputRef}
        role="searchbox"
        aria-label={SEARCH_LABEL}
        placeholder={SEARCH_LABEL}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="off"
        returnKeyType="search"
        className="min-w-0 flex-1 self-stretch px-3 py-2 font-regular text-[16px] text-ink web:outline-none"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          isFilled
          label="Clear search"
          size={20}
          color="soft"
          className="-my-px"
          onPress={clearQuery}
        />
      )}
    </View>
  )
}
