// Installs the stand-ins of all three media libraries. Import it before native/players.
export { trackPlayer } from './track-player.js'
export { videoManager, vlcView } from './video-views.js'
