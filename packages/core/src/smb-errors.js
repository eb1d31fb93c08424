// Translates NTSTATUS values (MS-ERREF 2.3.1) and socket errors, for every platform's SMB driver.
import { PleatError } from './drivers.js'

export const STATUS = {
  SUCCESS: 0x00000000,
  PENDING: 0x00000103,
  NO_MORE_FILES: 0x80000006,
  STOPPED_ON_SYMLINK: 0x8000002d,
  NO_SUCH_FILE: 0xc000000f,
  END_OF_FILE: 0xc0000011,
  MORE_PROCESSING_REQUIRED: 0xc0000016,
  ACCESS_DENIED: 0xc0000022,
  OBJECT_NAME_INVALID: 0xc0000033,
  OBJECT_NAME_NOT_FOUND: 0xc0000034,
  OBJECT_PATH_NOT_FOUND: 0xc000003a,
  SHARING_VIOLATION: 0xc0000043,
  FILE_LOCK_CONFLICT: 0xc0000054,
  DELETE_PENDING: 0xc0000056,
  NO_SUCH_USER: 0xc0000064,
  WRONG_PASSWORD: 0xc000006a,
  LOGON_FAILURE: 0xc000006d,
  ACCOUNT_RESTRICTION: 0xc000006e,
  INVALID_LOGON_HOURS: 0xc000006f,
  INVALID_WORKSTATION: 0xc0000070,
  PASSWORD_EXPIRED: 0xc0000071,
  ACCOUNT_DISABLED: 0xc0000072,
  FILE_IS_A_DIRECTORY: 0xc00000ba,
  BAD_NETWORK_PATH: 0xc00000be,
  NETWORK_NAME_DELETED: 0xc00000c9,
  BAD_NETWORK_NAME: 0xc00000cc,
  REQUEST_NOT_ACCEPTED: 0xc00000d0,
  NOT_A_DIRECTORY: 0xc0000103,
  LOGON_TYPE_NOT_GRANTED: 0xc000015b,
  ACCOUNT_EXPIRED: 0xc0000193,
  USER_SESSION_DELETED: 0xc0000203,
  PASSWORD_MUST_CHANGE: 0xc0000224,
  ACCOUNT_LOCKED_OUT: 0xc0000234,
  PATH_NOT_COVERED: 0xc0000257,
  NETWORK_SESSION_EXPIRED: 0xc000035c,
  NTLM_BLOCKED: 0xc0000418,
}

const NOT_FOUND_MESSAGE = 'This file or folder is not on the share.'
const SHARE_NOT_FOUND_MESSAGE = 'The server has no shared folder with this name.'
const CONNECTION_LOST_MESSAGE = 'The connection to the server was lost.'

const SESSION_LOST_STATUSES = [
  STATUS.NETWORK_NAME_DELETED,
  STATUS.USER_SESSION_DELETED,
  STATUS.NETWORK_SESSION_EXPIRED,
]

const STATUS_TRANSLATIONS = [
  {
    statuses: [STATUS.LOGON_FAILURE, STATUS.NO_SUCH_USER, STATUS.WRONG_PASSWORD],
    code: 'auth',
    message: 'The server did not accept this username and password.',
  },
  {
    statuses: [STATUS.PASSWORD_EXPIRED, STATUS.PASSWORD_MUST_CHANGE],
    code: 'auth',
    message: 'This password has expired. Change it on the server, then sign in again.',
  },
  {
    statuses: [STATUS.ACCOUNT_DISABLED, STATUS.ACCOUNT_EXPIRED, STATUS.ACCOUNT_LOCKED_OUT],
    code: 'auth',
    message: 'This account is locked or turned off on the server.',
  },
  {
    statuses: [
      STATUS.ACCOUNT_RESTRICTION,
      STATUS.INVALID_LOGON_HOURS,
      STATUS.INVALID_WORKSTATION,
      STATUS.LOGON_TYPE_NOT_GRANTED,
    ],
    code: 'auth',
    message: 'The server’s rules do not let this account sign in from here.',
  },
  {
    statuses: [STATUS.BAD_NETWORK_NAME, STATUS.BAD_NETWORK_PATH],
    code: 'share-not-found',
    message: SHARE_NOT_FOUND_MESSAGE,
  },
  {
    statuses: [
      STATUS.NO_SUCH_FILE,
      STATUS.OBJECT_NAME_INVALID,
      STATUS.OBJECT_NAME_NOT_FOUND,
      STATUS.OBJECT_PATH_NOT_FOUND,
      STATUS.DELETE_PENDING,
      STATUS.FILE_IS_A_DIRECTORY,
      STATUS.NOT_A_DIRECTORY,
    ],
    code: 'not-found',
    message: NOT_FOUND_MESSAGE,
  },
  {
    statuses: [STATUS.ACCESS_DENIED],
    code: 'denied',
    message: 'This account is not allowed to open this file or folder.',
  },
  { statuses: SESSION_LOST_STATUSES, code: 'unreachable', message: CONNECTION_LOST_MESSAGE },
  {
    statuses: [STATUS.SHARING_VIOLATION, STATUS.FILE_LOCK_CONFLICT],
    code: 'server',
    message: 'Another program has locked this file.',
  },
  {
    statuses: [STATUS.STOPPED_ON_SYMLINK, STATUS.PATH_NOT_COVERED],
    code: 'server',
    message: 'This is a link to another location. Add that location as its own share.',
  },
  {
    statuses: [STATUS.REQUEST_NOT_ACCEPTED],
    code: 'server',
    message: 'The server has too many connections. Try again later.',
  },
  {
    statuses: [STATUS.NTLM_BLOCKED],
    code: 'server',
    message: 'The server allows only Kerberos sign-in, which Pleat does not support.',
  },
]
const DEFAULT_TRANSLATION = { code: 'server', message: 'The server reported an error.' }

const UNKNOWN_HOST_MESSAGE = 'No server with this name was found on the network.'
const NO_ROUTE_MESSAGE = 'The server cannot be reached from this network.'
const SOCKET_ERROR_MESSAGES = {
  ENOTFOUND: UNKNOWN_HOST_MESSAGE,
  EAI_AGAIN: UNKNOWN_HOST_MESSAGE,
  EHOSTUNREACH: NO_ROUTE_MESSAGE,
  ENETUNREACH: NO_ROUTE_MESSAGE,
  ECONNREFUSED: 'The server cannot be reached on this port. Check that file sharing is on.',
  ETIMEDOUT: 'The server does not answer.',
}

const formatStatus = (status) => `0x${status.toString(16).toUpperCase().padStart(8, '0')}`

/** Whether `status` means that the session or tree connect no longer exists on the server. */
export const isSessionLost = (status) => SESSION_LOST_STATUSES.includes(status)

export function translateStatus(status) {
  const { code, message } =
    STATUS_TRANSLATIONS.find(({ statuses }) => statuses.includes(status)) ?? DEFAULT_TRANSLATION
  const suffix = code === 'server' ? ` (${formatStatus(status)})` : ''
  return new PleatError(code, message + suffix, { cause: `NTSTATUS ${formatStatus(status)}` })
}

/**
 * For SESSION_SETUP and TREE_CONNECT, where ACCESS_DENIED means that other credentials are needed.
 *
 * @param {number} status
 * @param {{ username: string, isGuest?: boolean }} session An empty `username` requested a guest.
 */
export function translateSetupStatus(status, { username, isGuest = false }) {
  const error = translateStatus(status)
  const details = { cause: error.cause }
  if (error.code !== 'auth' && error.code !== 'denied') return error
  if (username === '') {
    return new PleatError('auth', 'This share needs a username and password.', details)
  }
  if (isGuest) return createGuestOnlyError(username, details)
  if (error.code === 'auth') return error
  return new PleatError('auth', 'This account is not allowed to open this share.', details)
}

export function createGuestOnlyError(username, details) {
  const message = `The server let “${username}” in only as a guest. Check the username, or leave it blank to connect as a guest.`
  return new PleatError('guest-only', message, details)
}

export function translateSocketError(cause) {
  const message = SOCKET_ERROR_MESSAGES[cause.code] ?? CONNECTION_LOST_MESSAGE
  return new PleatError('unreachable', message, { cause })
}

/** @param {string} cause What is wrong with the response, in protocol terms. */
export const createProtocolError = (cause) =>
  new PleatError('protocol', 'The server’s reply was damaged, or it is not an SMB server.', {
    cause,
  })

export const createOldProtocolError = () =>
  new PleatError('old-protocol', 'This server offers only SMB 1. Turn on SMB 2 or 3 on the server.')

export const createClosedError = () => new PleatError('unreachable', CONNECTION_LOST_MESSAGE)

export const createNotFoundError = () => new PleatError('not-found', NOT_FOUND_MESSAGE)

export const createShareNotFoundError = () =>
  new PleatError('share-not-found', SHARE_NOT_FOUND_MESSAGE)
