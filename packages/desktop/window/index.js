// The desktop entry point.
import { loadSession } from './session.js'
import { startApp } from './start-app.jsx'

startApp(loadSession())
