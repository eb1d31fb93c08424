// Little-endian binary structures. Every response is read through these bounds-checked functions.
import { createProtocolError } from '@pleat/core/smb-errors'

const defineUint = (size) => ({
  size,
  read: (buffer, offset) => buffer.readUIntLE(offset, size),
  write: (buffer, offset, value) => buffer.writeUIntLE(value, offset, size),
})

export const UINT8 = defineUint(1)
export const UINT16 = defineUint(2)
export const UINT32 = defineUint(4)

/** Decodes to a BigInt. */
export const UINT64 = {
  size: 8,
  read: (buffer, offset) => buffer.readBigUInt64LE(offset),
  write: (buffer, offset, value) => buffer.writeBigUInt64LE(BigInt(value), offset),
}

export const defineBytes = (size) => ({
  size,
  read: (buffer, offset) => buffer.subarray(offset, offset + size),
  write: (buffer, offset, value) => buffer.set(value, offset),
})

/** A field that is encoded as zeros and not decoded. */
export const defineUnused = (size) => ({ size })

function assertInBounds(buffer, offset, length) {
  if (offset + length > buffer.length) {
    throw createProtocolError(
      `Offset ${offset} and length ${length} exceed a buffer of ${buffer.length} bytes`,
    )
  }
}

/** Like `subarray`, but throws a 'protocol' error instead of truncating. */
export function sliceBytes(buffer, offset, length) {
  assertInBounds(buffer, offset, length)
  return buffer.subarray(offset, offset + length)
}

export const alignTo8 = (length) => Math.ceil(length / 8) * 8

export const padTo8 = (buffer) => Buffer.concat([buffer], alignTo8(buffer.length))

export const encodeUtf16 = (text) => Buffer.from(text, 'utf16le')

/**
 * @param {Record<string, object>} typesByName The field types, in wire order.
 * @returns {{
 *   size: number,
 *   encode: (values: object, ...trailingBuffers: Buffer[]) => Buffer,
 *   decode: (buffer: Buffer, offset?: number) => object,
 * }} `encode` writes zeros for a field that `values` omits.
 */
export function defineStruct(typesByName) {
  const fields = []
  let size = 0
  for (const [name, type] of Object.entries(typesByName)) {
    if (type.read) fields.push({ name, type, offset: size })
    size += type.size
  }
  const zeroedStruct = Buffer.alloc(size)

  return {
    size,
    encode(values, ...trailingBuffers) {
      const buffer = Buffer.concat([zeroedStruct, ...trailingBuffers])
      for (const { name, type, offset } of fields) {
        if (values[name] !== undefined) type.write(buffer, offset, values[name])
      }
      return buffer
    },
    decode(buffer, structOffset = 0) {
      assertInBounds(buffer, structOffset, size)
      const values = {}
      for (const { name, type, offset } of fields) {
        values[name] = type.read(buffer, structOffset + offset)
      }
      return values
    },
  }
}
