// Playback, flattening, hidden files, the thumbnail cache and the version.
import { ScrollView, View } from 'react-native'
import { BrowseScreen } from '../../components/BrowseScreen.jsx'
import { Footnote } from '../../components/Footnote.jsx'
import { Logo } from '../../components/Logo.jsx'
import { TabHeader } from '../../components/TabHeader.jsx'
import { useDevice, useLibrary } from '../../hooks/platform.js'
import { useSettings } from '../../hooks/queries.js'
import { useBottomPadding, usePageLayout } from '../../hooks/use-page-layout.js'
import { showErrorToast } from '../../toast.js'
import { FlattenCard } from './FlattenCard.jsx'
import { LinkCard, SwitchCard } from './SettingCard.jsx'
import { ThumbnailCacheCard } from './ThumbnailCacheCard.jsx'

export function SettingsScreen({ navigation }) {
  const library = useLibrary()
  const { version } = useDevice()
  const settings = useSettings()
  const { columnPadding } = usePageLayout()
  const paddingBottom = useBottomPadding()

  const bindSetting = (name) => ({
    value: settings[name],
    onChange: (value) => library.updateSettings({ [name]: value }).catch(showErrorToast),
  })

  return (
    <BrowseScreen>
      <TabHeader title="Settings" />
      <ScrollView
        contentContainerStyle={{ gap: 8, paddingHorizontal: columnPadding, paddingBottom }}
      >
        <SwitchCard
          icon="play-circle"
          title="Center playback buttons"
          description="Play and skip sit over the video"
          {...bindSetting('centerButtons')}
        />
        <FlattenCard {...bindSetting('flattenMaxChildren')} />
        <SwitchCard
          icon="eye"
          title="Show hidden files"
          description="Dot files and system folders"
          {...bindSetting('showHidden')}
        />
        <ThumbnailCacheCard {...bindSetting('thumbCacheMaxMB')} />
        <LinkCard
          icon="file-text"
          title="License notices"
          description="Open-source software in Pleat"
          onPress={() => navigation.navigate('Licenses')}
        />
        <View className="mt-3">
          <Footnote icon={<Logo size={16} />}>Pleat {version} · No account, no tracking</Footnote>
        </View>
      </ScrollView>
    </BrowseScreen>
  )
}
