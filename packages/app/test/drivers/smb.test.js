// The SMB driver's messages for the connect errors that only the iOS module reports.
import { createSmbDriver } from '../../native/smb.js'

function connectWithError(code) {
  const smbModule = { connect: jest.fn().mockRejectedValue(Object.assign(new Error(), { code })) }
  return createSmbDriver(smbModule).connectShare({ username: '' })
}

test('names the Local Network setting when the permission is denied', async () => {
  const expected = { code: 'unreachable', message: expect.stringContaining('Local Network') }
  await expect(connectWithError('local-network-denied')).rejects.toMatchObject(expected)
})

test('names both causes when a share is either missing or denied', async () => {
  const expected = {
    code: 'share-not-found',
    message: expect.stringMatching(/no shared folder.+not allowed/),
  }
  await expect(connectWithError('share-unavailable')).rejects.toMatchObject(expected)
})
