// One library's license text and source address. The address is text: Pleat opens no other host.
import { View } from 'react-native'
import { Sheet } from '../../components/Sheet.jsx'
import { Text } from '../../components/Text.jsx'
import { joinDetails } from '../../format.js'

export function NoticeSheet({ notice, onClose }) {
  const { name, version, license, paragraphs } = notice
  const sourceUrl = notice.sourceUrl ?? `https://www.npmjs.com/package/${name}`
  return (
    <Sheet title={name} onClose={onClose}>
      {/* Focusable, so that the keyboard can scroll the text. */}
      <View tabIndex={0} className="gap-3 px-5 pb-3">
        <View className="gap-1 rounded-xl bg-input px-4 py-3">
          <Text variant="label">{joinDetails(version && `Version ${version}`, license)}</Text>
          <Text variant="caption" color="soft" selectable>
            Source code: {sourceUrl}
          </Text>
        </View>
        {paragraphs.map((paragraph, index) => (
          <Text key={index} variant="label" weight="regular" color="soft">
            {paragraph}
          </Text>
        ))}
      </View>
    </Sheet>
  )
}
