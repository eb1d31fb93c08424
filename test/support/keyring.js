// Keeps tests out of the user's real keyring on Linux, where it is reached over D-Bus.
import { createTemporaryDirectory } from './temporary-directory.js'

/** Returns environment variables that point D-Bus at a nonexistent socket. */
export const createNoKeyringEnv = () => ({
  DBUS_SESSION_BUS_ADDRESS: `unix:path=${createTemporaryDirectory()}/bus`,
})
