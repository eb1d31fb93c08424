// The open-source software in Pleat. Pressing a row shows its license.
import { FlashList } from '@shopify/flash-list'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { View } from 'react-native'
import { BackButton } from '../../components/BackButton.jsx'
import { BrowseScreen } from '../../components/BrowseScreen.jsx'
import { Icon } from '../../components/Icon.jsx'
import { Logo } from '../../components/Logo.jsx'
import { QueryStatus } from '../../components/QueryStatus.jsx'
import { ScreenTitle } from '../../components/ScreenTitle.jsx'
import { Text } from '../../components/Text.jsx'
import { Touchable } from '../../components/Touchable.jsx'
import { joinDetails } from '../../format.js'
import { useDevice } from '../../hooks/platform.js'
import { useBottomPadding, usePageLayout } from '../../hooks/use-page-layout.js'
import { ROW_OUTSET } from '../../lists/ItemList.jsx'
import { ListHeading } from '../../lists/ListHeading.jsx'
import { CARD_CLASSES, SettingHeader } from '../settings/SettingCard.jsx'
import { loadNoticeRows } from './notice-rows.js'
import { NoticeSheet } from './NoticeSheet.jsx'

const getRowType = (row) => (row.heading ? 'heading' : 'notice')

export function LicensesScreen() {
  const { columnPadding } = usePageLayout()
  const paddingBottom = useBottomPadding()
  const [selectedNotice, setSelectedNotice] = useState(null)
  const query = useQuery({ queryKey: ['licenses'], queryFn: loadNoticeRows, staleTime: Infinity })

  const renderRow = ({ item: { heading, notice } }) =>
    heading ? (
      <ListHeading {...heading} />
    ) : (
      <NoticeRow notice={notice} onPress={() => setSelectedNotice(notice)} />
    )

  return (
    <BrowseScreen>
      <View className="min-h-14 flex-row items-center" style={{ paddingHorizontal: columnPadding }}>
        <BackButton />
        <ScreenTitle>License notices</ScreenTitle>
      </View>
      {query.data ? (
        <FlashList
          data={query.data}
          renderItem={renderRow}
          getItemType={getRowType}
          ListHeaderComponent={VersionCard}
          contentContainerStyle={{ paddingHorizontal: columnPadding - ROW_OUTSET, paddingBottom }}
        />
      ) : (
        <QueryStatus query={query} errorTitle="Couldn’t load the notices" />
      )}
      {selectedNotice && (
        <NoticeSheet notice={selectedNotice} onClose={() => setSelectedNotice(null)} />
      )}
    </BrowseScreen>
  )
}

function VersionCard() {
  const { version } = useDevice()
  return (
    <View className={`mx-3 mb-2 ${CARD_CLASSES}`}>
      <SettingHeader
        graphic={<Logo size={22} />}
        title={`Pleat ${version}`}
        description="Made with this open-source software"
      />
    </View>
  )
}

function NoticeRow({ notice, onPress }) {
  const details = joinDetails(notice.usage ?? notice.version, notice.license)
  return (
    <Touchable
      label={`${notice.name}, ${details}`}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 rounded-xl px-3 py-2 web:hover:bg-card"
    >
      <View className="flex-1">
        <Text variant="label">{notice.name}</Text>
        <Text variant="caption" color="muted">
          {details}
        </Text>
      </View>
      <Icon name="chevron-right" size={18} color="muted" />
    </Touchable>
  )
}
