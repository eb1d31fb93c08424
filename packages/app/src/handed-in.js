// What an entry hands to <App>, beside the library. Engines are bare: the queue, repeat, shuffle,
// resume and every control live once, in playback/ and the viewer screens.

/**
 * @typedef {object} Players
 * @property {import('react').ComponentType<VideoProps>} Video
 * @property {AudioEngine} audio
 * @property {import('react').ComponentType<object>} Pdf
 */

/**
 * The video surface fills its parent and takes no touches. It is driven by calls, because Android
 * applies no props in the background.
 *
 * @typedef {object} VideoProps
 * @property {import('react').Ref<VideoEngine>} ref
 * @property {(event: VideoEvent) => void} onEvent
 *
 * @typedef {object} VideoEngine
 * @property {(source: Source, positionMs: number) => void} load Replaces what plays, and plays.
 * @property {() => void} play
 * @property {() => void} pause
 * @property {(positionMs: number) => void} seek
 * @property {(id: string) => void} selectAudio
 * @property {(id: string | null) => void} selectSubtitle One of the file's own tracks, or none.
 * @property {() => void} stop Lets go of the file and the lock screen, as unmounting does.
 *
 * @typedef {EngineEvent
 *   | { type: 'tracks', audio: Track[], subtitles: Track[], audioId: string | null }
 *   | { type: 'cue', text: string }
 *   | { type: 'remote', command: 'next' | 'previous' }} VideoEvent
 *   An engine either draws the file's own subtitles, or sends the text to show now as 'cue'.
 *
 * @typedef {{ id: string, title: string | null, language: string | null }} Track
 */

/**
 * Holds the whole queue and advances through it by itself, lock-screen buttons included, so that
 * it goes on while the phone is locked. It never skips a track that fails.
 *
 * @typedef {object} AudioEngine
 * @property {(queue: Source[], index: number, positionMs: number) => Promise<void>} load And plays.
 * @property {(queue: Source[]) => Promise<void>} reorder The current track plays on, unbroken.
 * @property {(index: number) => Promise<void>} skipTo
 * @property {(mode: 'off' | 'one' | 'all') => Promise<void>} setRepeat
 * @property {(source: Source) => Promise<void>} describe Tags that arrived after `load`.
 * @property {() => Promise<void>} play
 * @property {() => Promise<void>} pause
 * @property {(positionMs: number) => Promise<void>} seek
 * @property {() => Promise<void>} stop
 * @property {(listener: (event: AudioEvent) => void) => () => void} subscribe
 *
 * @typedef {EngineEvent | { type: 'track', id: string }} AudioEvent
 *   'track' comes before any other event of that track. 'ended' is the end of the queue.
 */

/**
 * @typedef {object} Source
 * @property {string} id The item's id.
 * @property {string} url
 * @property {string} name The file's name.
 * @property {string} title This and the rest are for the lock screen.
 * @property {string | null} artist
 * @property {string | null} album
 * @property {string | null} artworkUrl
 *
 * @typedef {{ type: 'state', state: 'loading' | 'playing' | 'paused' }
 *   | { type: 'progress', positionMs: number, durationMs: number | null }
 *   | { type: 'ended' }
 *   | { type: 'error', code: string, message: string }} EngineEvent
 *   Progress comes about four times a second. Error codes are core's.
 */

/**
 * @typedef {object} Device
 * @property {string} version
 * @property {() => Promise<{ localUri: string, name: string }>} [pickFolder]
 *   The system's picker. It rejects with 'denied' when the user refuses.
 * @property {(path?: string) => Promise<FolderChoices>} [listFolders]
 *   Feeds the app's own chooser where there is no picker. Without a path: the home folder.
 * @property {(localUri: string) => string} describeFolder Where it is, as people would write it.
 * @property {(on: boolean) => Promise<void>} setFullScreen On a phone, landscape.
 * @property {(on: boolean) => Promise<void>} keepAwake
 * @property {(listener: (key: string) => boolean) => () => void} onKey
 *   Key presses that no field or focused control uses, by KeyboardEvent.key. The newest listener
 *   hears first, and returns true to keep the key. Android's back button is 'Escape'.
 *
 * @typedef {object} FolderChoices
 * @property {string} path The typed path, cleaned and made absolute.
 * @property {string} name
 * @property {string | null} parent
 * @property {{ name: string, path: string }[]} folders
 */

export {}
