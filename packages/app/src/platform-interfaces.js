// The interfaces that an entry point injects into <App>, besides the library. Engines only decode:
// the queue, repeat, shuffle, resume and all controls are in playback/ and viewers/.

/**
 * @typedef {object} Players
 * @property {import('react').ComponentType<VideoProps>} Video
 * @property {AudioEngine} audio
 * @property {import('react').ComponentType<PdfProps>} Pdf
 */

/**
 * The video surface fills its parent and ignores touches. Its API is imperative because Android
 * applies no view props in the background.
 *
 * @typedef {object} VideoProps
 * @property {import('react').Ref<VideoEngine>} ref
 * @property {(event: VideoEvent) => void} onEvent
 *
 * @typedef {object} VideoEngine
 * @property {(source: MediaSource, positionMs: number) => void} loadSource Also starts playback.
 * @property {() => void} play
 * @property {() => void} pause
 * @property {(positionMs: number) => void} seekTo
 * @property {(trackId: string) => void} selectAudioTrack
 * @property {(trackId: string | null) => void} selectSubtitleTrack An embedded track, or none.
 * @property {() => void} stop Releases the source and the media session, as unmounting does.
 *
 * @typedef {EngineEvent
 *   | { type: 'tracks', audioTracks: Track[], subtitleTracks: Track[], audioTrackId: string | null }
 *   | { type: 'cue', text: string }
 *   | { type: 'remote', command: 'next' | 'previous' }} VideoEvent
 *   An engine either renders embedded subtitles itself, or emits the current text as 'cue'.
 *
 * @typedef {{ id: string, title: string | null, language: string | null }} Track
 */

/**
 * Holds a window of the queue around the current track, which the caller moves with `reorderQueue`.
 * It advances through that window, also on lock-screen commands, so that playback continues while
 * the phone is locked. It never skips a track that fails.
 *
 * @typedef {object} AudioEngine
 * @property {(queue: MediaSource[], index: number, positionMs: number) => Promise<void>} loadQueue
 *   Also starts playback.
 * @property {(queue: MediaSource[]) => Promise<void>} reorderQueue
 *   Does not interrupt the current track.
 * @property {(index: number) => Promise<void>} skipToIndex
 * @property {(mode: 'off' | 'one' | 'all') => Promise<void>} setRepeatMode
 * @property {(source: MediaSource) => Promise<void>} updateMetadata For tags read after loading.
 * @property {() => Promise<void>} play
 * @property {() => Promise<void>} pause
 * @property {(positionMs: number) => Promise<void>} seekTo
 * @property {() => Promise<void>} stop
 * @property {(listener: (event: AudioEvent) => void) => () => void} subscribe
 *
 * @typedef {EngineEvent | { type: 'track', id: string }} AudioEvent
 *   'track' precedes every other event of that track. 'ended' means the end of the queue.
 */

/**
 * @typedef {object} MediaSource
 * @property {string} id The item's id.
 * @property {string} url
 * @property {string} fileName
 * @property {string} title This and the following properties are for the lock screen.
 * @property {string | null} artist
 * @property {string | null} album
 * @property {string | null} artworkUrl
 *
 * @typedef {{ type: 'state', state: 'loading' | 'playing' | 'paused' }
 *   | { type: 'progress', positionMs: number, durationMs: number | null }
 *   | { type: 'ended' }
 *   | { type: 'remote', command: 'play' }
 *   | { type: 'error', code: string, message: string }} EngineEvent
 *   'progress' fires about every 250 ms. `code` is one of core's error codes. 'ended' and 'error'
 *   precede the 'paused' state that they cause. After either, an engine handles the lock screen's
 *   Play by reloading its source, or delegates it with a 'remote' event.
 */

/**
 * The PDF view fills its parent. On a phone it runs in a web view, so props, events and the
 * arguments of its controls are JSON, and are delivered asynchronously.
 *
 * @typedef {PdfDocumentProps | PdfThumbnailProps} PdfProps
 *
 * @typedef {object} PdfDocumentProps Displays a document and handles its gestures.
 * @property {import('react').Ref<PdfControls>} ref Usable after the first event.
 * @property {string} url Must support Range requests.
 * @property {number} size In bytes.
 * @property {number} page 1-based. The view shows the spread that contains this page.
 * @property {import('@pleat/core/records').PdfLayout} layout
 * @property {number} margin The minimum space around an unzoomed spread.
 * @property {(event: PdfEvent) => void} onEvent
 *
 * @typedef {object} PdfThumbnailProps Runs a thumbnail job and displays nothing.
 * @property {import('@pleat/core/records').PdfThumbnailJob & { jobId: number }} thumbnailJob
 * @property {(event: PdfEvent) => void} onEvent
 *
 * @typedef {import('./viewers/pager/ZoomPager.jsx').ZoomControls
 *   & { submitPassword: (password: string) => void }} PdfControls
 *
 * @typedef {{ type: 'loaded', pageCount: number }
 *   | { type: 'password', isIncorrect: boolean }
 *   | { type: 'page', page: number }
 *   | { type: 'zoom', scale: number }
 *   | { type: 'tap' }
 *   | { type: 'thumbnail', jobId: number, errorCode: string | null }
 *   | { type: 'error', code: string, message: string }} PdfEvent
 *   'page' requests a new `page` prop. After 'error', only a new instance can retry.
 */

/**
 * @typedef {object} Device
 * @property {string} version
 * @property {() => Promise<{ localUri: string, name: string }>} [pickDirectory]
 *   Opens the system picker. Rejects with 'denied' if the user cancels or refuses access.
 * @property {(path?: string) => Promise<DirectoryChoices>} [listDirectories]
 *   For the in-app chooser on platforms without a picker. `path` defaults to the home directory.
 * @property {(localUri: string) => string} formatLocalUri Returns a path for display.
 * @property {(enabled: boolean) => Promise<void>} setFullScreen On a phone, locks to landscape.
 * @property {(listener: () => void) => () => void} [addFullScreenExitListener]
 *   For platforms where the system can end full screen.
 * @property {(enabled: boolean) => Promise<void>} setKeepAwake
 * @property {(listener: (key: string) => boolean) => () => void} addKeyListener
 *   Reports KeyboardEvent.key for presses that no focused control consumes. Listeners run newest
 *   first; returning true stops propagation. Android's back button is reported as 'Escape'.
 * @property {AddWheelListener} [addWheelListener] On devices with a mouse wheel or trackpad.
 *
 * @typedef {(view: object, listener: (event: WheelInput) => void) => () => void} AddWheelListener
 *   `view` is the ref of a View.
 *
 * @typedef {object} WheelInput
 * @property {number} x The pointer's position in the view.
 * @property {number} y
 * @property {number} deltaX
 * @property {number} deltaY
 * @property {boolean} isPinch Whether it is a trackpad pinch, or the wheel with Ctrl held.
 * @property {number} timeMs
 *
 * @typedef {object} DirectoryChoices
 * @property {string} path The requested path, normalized and absolute.
 * @property {string} name
 * @property {string | null} parentPath
 * @property {{ name: string, path: string }[]} directories
 */

export {}
