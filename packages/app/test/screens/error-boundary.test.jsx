// A rendering error in one screen of a stack.
import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native'
import { Text } from 'react-native'
import { navigationRef } from '../../src/navigation/actions.js'
import { STACK_PROPS } from '../../src/navigation/stack-props.jsx'

const Stack = createNativeStackNavigator()
const INITIAL_STATE = { routes: [{ name: 'Working' }, { name: 'Failing' }] }

const WorkingScreen = () => <Text>Working screen</Text>

function FailingScreen() {
  throw new Error('Rendering failed')
}

beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {})
  await renderAsync(
    <NavigationContainer ref={navigationRef} initialState={INITIAL_STATE}>
      <Stack.Navigator {...STACK_PROPS}>
        <Stack.Screen name="Working" component={WorkingScreen} />
        <Stack.Screen name="Failing" component={FailingScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  )
})

afterEach(() => jest.restoreAllMocks())

test('shows the error message in place of the screen', () => {
  expect(screen.getByText('Rendering failed')).toBeOnTheScreen()
})

test('"Go back" returns to the previous screen', async () => {
  await fireEventAsync.press(screen.getByRole('button', { name: 'Go back' }))

  expect(screen.getByText('Working screen')).toBeOnTheScreen()
  expect(screen.queryByText('Rendering failed')).toBeNull()
})
