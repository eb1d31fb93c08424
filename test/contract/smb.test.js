// Runs the ShareClient contract against the desktop's SMB client.
import { describe } from 'node:test'
import { connectShare } from '@pleat/smb'
import { requirePrograms } from '../support/programs.js'
import { defineSmbTests } from './smb-suite.js'

describe('desktop SMB client', requirePrograms('smbd'), () => defineSmbTests(connectShare))
