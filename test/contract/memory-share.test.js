// Runs the ShareClient contract against the in-memory share.
import { describe } from 'node:test'
import { startMemoryBackend } from './backends.js'
import { defineShareClientTests } from './share-client-suite.js'

describe('in-memory share', () => {
  const backend = startMemoryBackend()
  defineShareClientTests({ connect: backend.connect, startBackend: () => backend })
})
