// The frame of a full-screen form. Its footer stays above the keyboard.
import { KeyboardAvoidingView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { BackButton } from './BackButton.jsx'
import { ScreenTitle } from './ScreenTitle.jsx'

export function FormScreen({ title, footer, children }) {
  const { top, right, bottom, left } = useSafeAreaInsets()
  return (
    // The keyboard covers the bottom inset, so the offset cancels that padding.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
      <View
        className="flex-1 items-center justify-center"
        style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
      >
        <View className="w-full max-w-[560px] flex-1 md:max-h-[760px]">
          <View className="min-h-14 flex-row items-center px-5">
            <BackButton />
            <ScreenTitle>{title}</ScreenTitle>
          </View>
          {children}
          <View className="gap-3 px-5 py-3">{footer}</View>
        </View>
      </View>
    </KeyboardAvoidingView>
  )
}
