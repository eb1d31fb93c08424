// The frame of a full-screen form. Its submit button stays above the keyboard.
import { KeyboardAvoidingView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useWindowClass } from '../hooks/use-window-class.js'
import { BackButton } from './BackButton.jsx'
import { Button } from './Button.jsx'
import { ScreenTitle } from './ScreenTitle.jsx'

/** `submitAction` holds the props of a Button. */
export function FormScreen({ title, submitAction, children }) {
  const { top, right, bottom, left } = useSafeAreaInsets()
  // In landscape, a footer and the keyboard would leave no room for a field.
  const hasFooter = useWindowClass() !== 'short'
  return (
    // The keyboard covers the bottom inset, so the offset cancels that padding.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
      <View
        className="flex-1 items-center justify-center"
        style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
      >
        <View className="w-full max-w-[560px] flex-1 pb-3 md:max-h-[760px]">
          <View className="min-h-14 flex-row items-center px-5">
            <BackButton />
            <ScreenTitle>{title}</ScreenTitle>
            {!hasFooter && <Button {...submitAction} isCompact />}
          </View>
          {children}
          {hasFooter && <Button {...submitAction} className="mx-5 mt-3" />}
        </View>
      </View>
    </KeyboardAvoidingView>
  )
}
