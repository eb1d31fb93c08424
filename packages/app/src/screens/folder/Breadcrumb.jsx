// The path from the root to the landing directory. A merged segment is one pill, and each name
// opens exactly that directory.
import { Fragment, useRef } from 'react'
import { View } from 'react-native'
import { HorizontalScrollView } from '../../components/HorizontalScrollView.jsx'
import { Icon } from '../../components/Icon.jsx'
import { Text } from '../../components/Text.jsx'
import { Touchable } from '../../components/Touchable.jsx'
import { pushFolderScreen } from '../../navigation/actions.js'

/** The horizontal padding of a name. */
const NAME_PADDING = 6

export function Breadcrumb({ view, gutter = NAME_PADDING }) {
  const scrollRef = useRef(null)
  const scrollToEnd = () => scrollRef.current?.scrollToEnd({ animated: false })
  const startsWithPill = view.crumbs[0].length > 1

  return (
    <View role="navigation" aria-label="Breadcrumb">
      <HorizontalScrollView
        ref={scrollRef}
        onLayout={scrollToEnd}
        onContentSizeChange={scrollToEnd}
        contentContainerStyle={{
          alignItems: 'center',
          paddingLeft: startsWithPill ? gutter : gutter - NAME_PADDING,
          paddingRight: gutter,
        }}
      >
        {view.crumbs.map((segment, index) => (
          <Fragment key={segment[0].path}>
            {index > 0 && <Icon name="chevron-right" size={14} color="muted" />}
            <Segment view={view} segment={segment} isFirst={index === 0} />
          </Fragment>
        ))}
      </HorizontalScrollView>
    </View>
  )
}

function Segment({ view, segment, isFirst }) {
  const isMerged = segment.length > 1
  const pillClasses = `px-1.5 ${isFirst ? '' : 'ml-1'} ${segment === view.crumbs.at(-1) ? '' : 'mr-1'}`
  return (
    <View
      testID="breadcrumb-segment"
      className={`flex-row items-center ${isMerged ? pillClasses : ''}`}
    >
      {isMerged && (
        <View className="absolute bottom-1.5 left-0 right-0 top-1.5 rounded-full bg-accent/20" />
      )}
      {segment.map((crumb, index) => (
        <Fragment key={crumb.path}>
          {index > 0 && (
            <Text variant="label" color="violet" className="-mx-0.5" aria-hidden>
              {' / '}
            </Text>
          )}
          <Crumb view={view} crumb={crumb} color={isMerged ? 'violet' : 'soft'} />
        </Fragment>
      ))}
    </View>
  )
}

function Crumb({ view, crumb: { name, path }, color }) {
  const isCurrent = path === view.path
  // The landing directory looks different when opened exactly only if it is a fork.
  const isAlreadyOpen = isCurrent && view.sections.every((section) => section.heading === null)
  const openDirectory = () => pushFolderScreen({ rootId: view.rootId, path, exact: true })

  return (
    <Touchable
      label={name}
      aria-current={isCurrent ? 'page' : undefined}
      onPress={isAlreadyOpen ? undefined : openDirectory}
      className="min-h-11 min-w-11 max-w-[240px] justify-center rounded-lg px-1.5"
    >
      <Text
        variant="label"
        weight={isCurrent ? 'semibold' : 'medium'}
        color={isCurrent ? 'ink' : color}
        numberOfLines={1}
        className={`text-center ${isAlreadyOpen ? '' : 'web:hover:underline'}`}
      >
        {name}
      </Text>
    </Touchable>
  )
}
