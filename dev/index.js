// The dev entry point: the desktop window, with its session from the dev session server.
import { fetchSession } from '@pleat/desktop/window/session.js'
import { startApp } from '@pleat/desktop/window/start-app.jsx'

startApp(fetchSession(process.env.EXPO_PUBLIC_SESSION_URL))
