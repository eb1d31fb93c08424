// The first-launch state of the Libraries screen.
import { View } from 'react-native'
import { Button } from '../../components/Button.jsx'
import { Footnote } from '../../components/Footnote.jsx'
import { Logo } from '../../components/Logo.jsx'
import { Text } from '../../components/Text.jsx'
import { useWindowClass } from '../../hooks/use-window-class.js'

export function EmptyLibraries({ addLocalAction, addShareAction }) {
  const isShort = useWindowClass() === 'short'
  return (
    <>
      <View className="w-full max-w-sm grow justify-center self-center pb-6 pt-2">
        {!isShort && (
          <View className="mb-6 h-32 w-32 items-center justify-center self-center rounded-full bg-accent/20">
            <Logo size={76} />
          </View>
        )}
        <Text variant="title" role="heading" aria-level={2} className="text-center">
          Add a folder or network share
        </Text>
        <Text
          variant="label"
          weight="regular"
          color="soft"
          className="mb-8 mt-2 max-w-[300px] self-center text-center"
        >
          Browse photos, video, PDFs and music right where they are. Nothing to import.
        </Text>
        <Button {...addLocalAction} />
        <Button {...addShareAction} variant="outline" className="mt-3" />
      </View>
      <Footnote>No account, no tracking. It all stays on this device.</Footnote>
    </>
  )
}
