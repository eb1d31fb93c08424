// The design tokens. Tailwind's classes are made from them too.

export const colors = {
  transparent: 'transparent',
  black: '#000000',
  white: '#ffffff',
  page: '#0e0e10',
  bar: '#18181b',
  card: '#1f1f23',
  input: '#26262c',
  line: '#303035',
  track: '#45454d',
  ink: '#efeff1',
  soft: '#adadb8',
  muted: '#8e8e99',
  accent: '#9147ff',
  violet: '#ab7aff',
  good: '#00c853',
  caution: '#ffb300',
  bad: '#ff5252',
}

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
}

export const typeScale = {
  display: ['24px', '32px'],
  title: ['20px', '28px'],
  heading: ['18px', '24px'],
  body: ['16px', '24px'],
  label: ['14px', '20px'],
  caption: ['12px', '16px'],
  tab: ['11px', '14px'],
}

export const motion = { fast: 100, normal: 200, slow: 300 }

export const breakpoints = { rail: 768, sidebar: 992 }

export const sizes = { tabBar: 56, rail: 72, sidebar: 240, miniPlayer: 64 }
