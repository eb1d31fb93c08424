// The directories of the sample library. generate.js derives local/ and share/ from art/.
import path from 'node:path'

export const SAMPLE_LOCAL_DIRECTORY = path.join(import.meta.dirname, 'local')
export const SAMPLE_SHARE_DIRECTORY = path.join(import.meta.dirname, 'share')

/** @param {string} name An illustration's file name without the extension, such as "bay". */
export const getArtPath = (name) => path.join(import.meta.dirname, 'art', `${name}.jpg`)
