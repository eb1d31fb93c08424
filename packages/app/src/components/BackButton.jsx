// The arrow that returns to the previous screen. Its margin aligns the icon with the page gutter.
import { useNavigation } from '@react-navigation/native'
import { IconButton } from './IconButton.jsx'

export function BackButton() {
  const navigation = useNavigation()
  return (
    <IconButton
      icon="arrow-left"
      label="Back"
      className="-ml-3"
      onPress={() => navigation.goBack()}
    />
  )
}
