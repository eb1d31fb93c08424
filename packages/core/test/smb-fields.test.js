// SMB fields and addresses, as users type and paste them.
import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import fc from 'fast-check'
import { SPECIAL_CHARACTER_LOGIN } from '../../../dev/logins.js'
import { parseSmbAddress } from '../src/roots/smb-address.js'
import { smbFieldsSchema } from '../src/roots/smb-fields.js'

function parseLocation(input) {
  const { host, port, share, basePath } = smbFieldsSchema.parse(input)
  return [host, port, share, basePath]
}

describe('smbFieldsSchema', () => {
  const validInputs = [
    [{ host: 'smb://nas:4450/Media/My%20Films' }, ['nas', 4450, 'Media', '/My Films']],
    [{ host: '\\\\nas\\Media\\My Films' }, ['nas', 445, 'Media', '/My Films']],
    [{ host: '\u202a"\\\\nas\\Media\\a%20b"' }, ['nas', 445, 'Media', '/a%20b']],
    [{ host: ' SMB://nas/Media/ ' }, ['nas', 445, 'Media', '/']],
    [{ host: 'smb://nas/Media/100% Hits' }, ['nas', 445, 'Media', '/100% Hits']],
    [{ host: '//nas/Media' }, ['nas', 445, 'Media', '/']],
    [{ host: '::1', share: 'Media' }, ['::1', 445, 'Media', '/']],
    [{ host: '[::1]:4450', share: 'Media' }, ['::1', 4450, 'Media', '/']],
    [{ host: '１９２．０．２．１', share: 'Media' }, ['192.0.2.1', 445, 'Media', '/']],
    [
      { host: ' nas/ ', port: ' 4450 ', share: ' /Media/ ', basePath: ' \\A\\\\B/ ' },
      ['nas', 4450, 'Media', '/A/B'],
    ],
    [{ host: 'nas', port: '', share: 'Media/Films' }, ['nas', 445, 'Media', '/Films']],
    [{ host: 'nas', share: '\\\\NAS\\Media' }, ['nas', 445, 'Media', '/']],
    [{ host: 'nas', share: 'smb://nas/Media/Films' }, ['nas', 445, 'Media', '/Films']],
  ]
  for (const [input, expected] of validInputs) {
    test(`normalizes ${JSON.stringify(input)}`, () => {
      assert.deepEqual(parseLocation(input), expected)
    })
  }

  const invalidInputs = [
    [{ host: 'smb://' }, 'host', /name or IP address/],
    [{ host: 'my nas' }, 'host', /name or IP address/],
    [{ host: 'https://nas:5001' }, 'host', /not an SMB address/],
    [{ host: 'Z:\\Media' }, 'host', /drive letter/],
    [{ host: 'a'.repeat(2000) }, 'host', /1,024 characters/],
    [{ port: 70000 }, 'port', /1 to 65535/],
    [{ port: '44.5' }, 'port', /1 to 65535/],
    [{ share: ' / ' }, 'share', /name of the share/],
    [{ basePath: 'a/../..' }, 'basePath', /cannot contain/],
  ]
  for (const [input, expectedField, expectedMessage] of invalidInputs) {
    test(`rejects ${JSON.stringify(input).slice(0, 40)}`, () => {
      const { error } = smbFieldsSchema.safeParse({ host: 'nas', share: 'Media', ...input })
      assert.deepEqual(error.issues[0].path, [expectedField])
      assert.match(error.issues[0].message, expectedMessage)
    })
  }

  test('never trims the password', () => {
    const { password } = SPECIAL_CHARACTER_LOGIN
    assert.equal(smbFieldsSchema.parse({ host: 'nas/Media', password }).password, password)
  })

  test('takes the domain and user name from a URL', () => {
    assert.equal(smbFieldsSchema.parse({ host: 'smb://PC;me@nas/Media' }).username, 'PC\\me')
  })

  test('defaults the display name to the last directory', () => {
    assert.equal(smbFieldsSchema.parse({ host: 'nas/Media/Films' }).displayName, 'Films')
  })

  test('gives random input either an issue or a stable, traversal-free location', () => {
    const unit = fc.constantFrom(...'a1 /\\:@%[].é', 'smb://', '..', '%2e', '%2F', '%5C', 'nas')
    const text = fc.string({ unit, maxLength: 10 })
    const host = fc.oneof(
      text,
      text.map((path) => `smb://nas/${path}`),
    )
    const property = fc.property(fc.record({ host, share: text, basePath: text }), (input) => {
      const { data } = smbFieldsSchema.safeParse(input)
      if (!data) return
      assert.doesNotMatch(data.share, /[\\/]/)
      assert.doesNotMatch(data.basePath, /[\\/]\.\.([\\/]|$)/)
      assert.deepEqual(parseLocation(data), parseLocation(input))
    })
    fc.assert(property, { seed: 20270108, numRuns: 10_000 })
  })
})

describe('host normalization', () => {
  const expectedHosts = {
    '192.168.001.020': '192.168.1.20',
    'smb://NAS._smb._tcp.local/Media': 'NAS.local',
    'smb://[fe80::1%25en0]/Media': 'fe80::1%en0',
  }
  for (const [address, expected] of Object.entries(expectedHosts)) {
    test(`parses the host of ${address} as ${expected}`, () => {
      assert.equal(parseSmbAddress(address).host, expected)
    })
  }
})
