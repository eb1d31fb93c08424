// Credentials for the private Samba servers that development and tests start on loopback.

export const SAMPLE_LOGIN = { username: 'media', password: 'pleat-sample' }

/** Contains the characters that break a client which trims credentials or puts them in a URL. */
export const SPECIAL_CHARACTER_LOGIN = { username: 'living room', password: ' #%+?&@:/ café ' }

export const EMAIL_LOGIN = { username: 'media@example.test', password: 'pleat-email' }
