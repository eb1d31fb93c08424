// The thumbnail cache's current size, its limit and Clear.
import { useIsFocused } from '@react-navigation/native'
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query'
import { View } from 'react-native'
import { Button } from '../../components/Button.jsx'
import { ProgressBar } from '../../components/ProgressBar.jsx'
import { formatBytes } from '../../format.js'
import { useLibrary } from '../../hooks/platform.js'
import { showErrorToast } from '../../toast.js'
import { CARD_CLASSES, SettingChoices, SettingHeader } from './SettingCard.jsx'

const LIMITS_MB = [250, 500, 1000, 2000]
const BYTES_PER_MB = 1_000_000

const formatLimit = (megabytes) => formatBytes(megabytes * BYTES_PER_MB)

export function ThumbnailCacheCard({ value: limitMB, onChange }) {
  const library = useLibrary()
  const {
    data: usedBytes = 0,
    error,
    refetch,
  } = useQuery({
    queryKey: ['thumbnail-cache', limitMB],
    queryFn: () => library.getThumbnailCacheSize(),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  })
  const { mutate: clearCache, isPending } = useMutation({
    mutationFn: () => library.clearThumbnailCache(),
    onError: showErrorToast,
    onSettled: () => refetch(),
  })

  return (
    <View className={`gap-2 ${CARD_CLASSES}`}>
      <SettingHeader
        icon="image"
        title="Thumbnail cache"
        description={error?.message ?? `${formatBytes(usedBytes)} of ${formatLimit(limitMB)} used`}
        action={
          <Button
            label="Clear"
            variant="outline"
            isCompact
            isBusy={isPending}
            onPress={() => clearCache()}
          />
        }
      />
      <ProgressBar
        fraction={usedBytes / (limitMB * BYTES_PER_MB)}
        label="Thumbnail cache used"
        className="mt-1 h-1.5 rounded-full"
      />
      <SettingChoices
        label="Thumbnail cache size"
        choices={LIMITS_MB}
        formatChoice={formatLimit}
        value={limitMB}
        onChange={onChange}
      />
    </View>
  )
}
