// Pleat's logo, which also marks flattened directories.
import { Image } from 'react-native'
import markImage from '../../assets/mark.png'

export function Mark({ size }) {
  return <Image source={markImage} style={{ width: size, height: size }} aria-hidden />
}
