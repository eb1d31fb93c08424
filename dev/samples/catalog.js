// The contents of the sample library. Pictures are named as in art/, and the bands are fictional.

const COAST = 'share/Photos/Trips/2023/Summer/Coast'
const HIGHLANDS = 'share/Photos/Trips/2024/Autumn/Highlands'

export const PHOTO_DIRECTORIES = {
  share: ['harbor', 'peak'],
  [COAST]: [
    'bay',
    'beacon',
    'cabins',
    'cliffs',
    'dunes',
    'harbor',
    'moonrise',
    'needles',
    'north-light',
    'old-town',
    'signal',
    'strand',
    'terrace',
  ],
  [`${COAST}/Boat trip`]: ['jib', 'outbound', 'reef', 'sunrise'],
  [`${COAST}/Drone/Day 1`]: ['bay', 'parasols'],
  [`${HIGHLANDS}/Forest/North ridge`]: ['mist', 'ridge'],
  [`${HIGHLANDS}/Lakes`]: ['peak', 'stars', 'tarn'],
  local: ['beacon', 'cabins', 'jib', 'tarn'],
  'local/Wallpapers': ['mist', 'moonrise', 'needles', 'stars', 'strand', 'sunrise'],
  'local/X/Y/Z': ['cliffs', 'dunes', 'reef'],
}

/** @type {import('./album.js').Album[]} */
export const ALBUMS = [
  {
    path: 'share/Music/The Ebb Engines/Tidal Grammar',
    artist: 'The Ebb Engines',
    title: 'Tidal Grammar',
    year: 2023,
    cover: 'cover-1',
    format: 'mp3',
    discs: [
      ['First Light on the Bar', 'Slack Water', 'Salt Arithmetic', 'A Map of Small Harbors'],
      ['Neap', 'Kelp Radio', 'The Long Way Round the Point'],
    ],
  },
  {
    path: 'local/Music/Quarter Circle Club/Tilework',
    artist: 'Quarter Circle Club',
    title: 'Tilework',
    year: 2021,
    cover: 'cover-2',
    format: 'm4a',
    discs: [['Glaze', 'Courtyard at Noon', 'Repeat Pattern']],
  },
  {
    path: 'local/Music/Treeline Relay/Switchbacks',
    artist: 'Treeline Relay',
    title: 'Switchbacks',
    year: 2024,
    cover: 'cover-3',
    format: 'opus',
    discs: [['Trailhead', 'Above the Larches', 'False Summit', 'Down Before Dark']],
  },
]

/** @type {import('./video.js').Video[]} */
export const VIDEOS = [
  {
    path: 'share/Films/beacon.mkv',
    scenes: ['beacon', 'needles', 'moonrise', 'north-light', 'sunrise', 'signal', 'cliffs'],
    audioTracks: [
      { title: 'Music', sound: 'melody' },
      { title: 'Waves', sound: 'waves' },
    ],
    captions: [
      'The lamp is lit before the sun is down.',
      'The stacks are the first to go dark.',
      'All night: one flash, every ten seconds.',
      'At dawn the light goes out.',
      'The first boats leave on the tide.',
      'By day it is only a striped tower.',
      'Then the evening comes round again.',
    ],
  },
  {
    path: 'share/Films/high-lakes.mp4',
    scenes: ['peak', 'ridge', 'tarn', 'stars'],
    audioTracks: [{ title: 'Music', sound: 'melody' }],
    captions: [
      'Noon at the lower lake.',
      'The path follows the ridge all afternoon.',
      'Camp is beside the tarn.',
      'The snow stays bright long after dark.',
    ],
  },
  {
    path: 'share/Films/harbor.avi',
    scenes: ['harbor', 'sunrise', 'terrace'],
    audioTracks: [{ title: 'Music', sound: 'melody' }],
  },
  {
    path: `${COAST}/outbound.mp4`,
    scenes: ['outbound', 'sunrise'],
    audioTracks: [{ title: 'Waves', sound: 'waves' }],
  },
  {
    path: 'local/dunes.mp4',
    scenes: ['dunes', 'strand', 'cliffs'],
    audioTracks: [{ title: 'Music', sound: 'melody' }],
  },
]
