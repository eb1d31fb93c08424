// The in-app directory chooser for platforms without a system picker. It also takes a typed path.
import { FlashList } from '@shopify/flash-list'
import { useMutation, useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { View } from 'react-native'
import { Banner } from '../components/Banner.jsx'
import { Footnote } from '../components/Footnote.jsx'
import { FormScreen } from '../components/FormScreen.jsx'
import { MenuRow } from '../components/MenuRow.jsx'
import { QueryStatus } from '../components/QueryStatus.jsx'
import { Text } from '../components/Text.jsx'
import { TextField } from '../components/TextField.jsx'
import { useDevice, useLibrary } from '../hooks/platform.js'
import { useRoot } from '../hooks/queries.js'
import { ACCESS_DENIED_TITLE, saveLocalRoot } from '../roots/use-directory-picker.js'

const ERROR_TITLES = { denied: ACCESS_DENIED_TITLE, 'not-found': 'Folder not found' }

const getErrorTitle = (error) => ERROR_TITLES[error?.code] ?? 'Can’t use this folder'

const getErrorMessage = ({ code, message }) =>
  code === 'denied' ? 'Your account can’t read this folder. Choose another one.' : message

export function DirectoryChooserScreen({ navigation, route }) {
  const library = useLibrary()
  const device = useDevice()
  const root = useRoot(route.params?.rootId)
  const [visitedChoices, setVisitedChoices] = useState(null)
  const [typedPath, setTypedPath] = useState(null)

  const initialQuery = useQuery({
    queryKey: ['directory-choices', root?.localUri],
    queryFn: () => device.listDirectories(root?.localUri),
  })
  const choices = visitedChoices ?? initialQuery.data
  const pathText = typedPath ?? choices?.path ?? ''

  // A failure keeps the current listing and the typed path.
  const {
    mutate: openDirectory,
    error,
    isPending,
    variables,
  } = useMutation({
    mutationFn: async ({ path, shouldSave }) => {
      const nextChoices = await device.listDirectories(path)
      setVisitedChoices(nextChoices)
      setTypedPath(null)
      if (!shouldSave) return
      await saveLocalRoot(library, root?.id, { localUri: nextChoices.path, name: nextChoices.name })
      navigation.goBack()
    },
  })

  return (
    <FormScreen
      title={root ? `Folder for ${root.displayName}` : 'Add local folder'}
      submitAction={{
        label: 'Use this folder',
        isDisabled: pathText.trim() === '',
        isBusy: isPending && variables.shouldSave,
        onPress: () => openDirectory({ path: pathText, shouldSave: true }),
      }}
    >
      <View className="flex-1 gap-3 px-5 pt-2">
        <TextField
          label="Folder path"
          value={pathText}
          onChangeText={setTypedPath}
          isInvalid={Boolean(error) && typedPath !== null}
          returnKeyType="go"
          onSubmitEditing={() => openDirectory({ path: pathText })}
        />
        {error && <Banner title={getErrorTitle(error)} message={getErrorMessage(error)} />}
        <View className="flex-1 overflow-hidden rounded-2xl bg-card">
          {choices ? (
            <DirectoryList
              key={choices.path}
              choices={choices}
              onOpen={(path) => openDirectory({ path })}
            />
          ) : (
            <QueryStatus query={initialQuery} errorTitle={getErrorTitle(initialQuery.error)} />
          )}
        </View>
        <Footnote>Pleat only reads this folder. It never changes it.</Footnote>
      </View>
    </FormScreen>
  )
}

function DirectoryList({ choices: { parentPath, directories }, onOpen }) {
  return (
    <>
      {parentPath !== null && (
        <View className="border-b border-line">
          <MenuRow icon="corner-left-up" label="Parent folder" onPress={() => onOpen(parentPath)} />
        </View>
      )}
      <FlashList
        data={directories}
        keyExtractor={({ path }) => path}
        renderItem={({ item }) => (
          <MenuRow icon="folder" label={item.name} onPress={() => onOpen(item.path)} />
        )}
        ListEmptyComponent={
          <Text variant="label" weight="regular" color="muted" className="p-8 text-center">
            No subfolders
          </Text>
        }
      />
    </>
  )
}
