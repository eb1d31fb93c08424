// A small directory tree beside the view that the library's own flattening makes of it.
import { flattenDirectory, joinNames } from '@pleat/core/folders/flatten'
import { getBaseName, getParentPath, splitPath } from '@pleat/core/paths'
import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { View } from 'react-native'
import { Icon } from '../../components/Icon.jsx'
import { Text } from '../../components/Text.jsx'
import { formatCount } from '../../format.js'

const FILE_COUNTS_BY_DISC = [4, 5, 3, 6, 4]
const MIN_DISC_COUNT = 2
const INDENT_WIDTH = 12

/** The album has as many discs as `maxChildren` can merge, so each threshold looks different. */
const createDirectories = (maxChildren) => [
  { path: '/Artist', fileCount: 0 },
  { path: '/Artist/Album', fileCount: 0 },
  ...FILE_COUNTS_BY_DISC.slice(0, Math.max(MIN_DISC_COUNT, maxChildren)).map(
    (fileCount, index) => ({
      path: `/Artist/Album/CD${index + 1}`,
      fileCount,
    }),
  ),
]

function listEntries(directories, parentPath) {
  const { fileCount } = directories.find(({ path }) => path === parentPath)
  const subdirectories = directories.filter(({ path }) => getParentPath(path) === parentPath)
  return [
    ...subdirectories.map(({ path }) => ({ name: getBaseName(path), isDir: true })),
    ...Array.from({ length: fileCount }, (_, index) => ({ name: `${index}.flac`, isDir: false })),
  ]
}

export function FlattenExample({ maxChildren }) {
  const directories = createDirectories(maxChildren)
  const { data: view } = useQuery({
    queryKey: ['flatten-example', maxChildren],
    queryFn: () =>
      flattenDirectory({
        path: directories[0].path,
        maxChildren,
        listDirectory: async (path) => listEntries(directories, path),
      }),
    placeholderData: keepPreviousData,
  })

  return (
    <View className="mb-1 flex-row gap-3 rounded-xl bg-page p-3">
      <View className="flex-[2] gap-0.5">
        <Text variant="caption" color="muted" className="mb-1">
          Before
        </Text>
        {directories.map(({ path }) => (
          <DirectoryLine key={path} name={getBaseName(path)} depth={splitPath(path).length - 1} />
        ))}
      </View>
      <View className="justify-center pr-2">
        <Icon name="arrow-right" size={18} color="soft" />
      </View>
      <View testID="flatten-result" className="flex-[3] gap-0.5">
        <Text variant="caption" color="muted" className="mb-1">
          After
        </Text>
        {view && <FlattenedView view={view} />}
      </View>
    </View>
  )
}

function FlattenedView({ view }) {
  const names = splitPath(view.path)
  const isMerged = names.length > 1
  return (
    <>
      <View
        className={`mb-1 self-start rounded-full py-1 ${isMerged ? 'bg-accent/20 px-2.5' : ''}`}
      >
        <Text variant="caption" weight="medium" color={isMerged ? 'violet' : 'ink'}>
          {joinNames(names)}
        </Text>
      </View>
      {view.sections.map(({ heading, items }) =>
        heading === null ? (
          items.map(({ name }) => <DirectoryLine key={name} name={name} depth={0} />)
        ) : (
          <SectionLine key={heading} heading={heading} fileCount={items.length} />
        ),
      )}
    </>
  )
}

function DirectoryLine({ name, depth }) {
  return (
    <View className="flex-row items-center gap-1.5" style={{ paddingLeft: depth * INDENT_WIDTH }}>
      <Icon name="folder" size={12} color="soft" />
      <Text variant="caption" color="soft">
        {name}
      </Text>
    </View>
  )
}

function SectionLine({ heading, fileCount }) {
  return (
    <View className="flex-row items-center gap-2">
      <Text variant="caption" color="soft">
        {heading}
      </Text>
      <View className="h-px grow bg-line" />
      <Text variant="caption" color="soft">
        {formatCount(fileCount, 'file')}
      </Text>
    </View>
  )
}
