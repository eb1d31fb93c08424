// Pleat's logo, which also marks flattened directories.
import { Image } from 'react-native'
import logoImage from '../../assets/mark.png'

export function Logo({ size }) {
  return <Image source={logoImage} style={{ width: size, height: size }} aria-hidden />
}
