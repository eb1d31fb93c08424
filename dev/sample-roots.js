// Adds the sample directory and the sample share to a library.
import { isSampleShareRoot } from './sample-share.js'
import { SAMPLE_LOCAL_DIRECTORY } from './samples/paths.js'

/** Idempotent. The share's port changes at each launch, so an existing root is updated. */
export async function addSampleRoots(library, shareFields) {
  const roots = await library.listRoots()

  if (!roots.some((root) => root.localUri === SAMPLE_LOCAL_DIRECTORY)) {
    await library.addRoot({
      kind: 'local',
      localUri: SAMPLE_LOCAL_DIRECTORY,
      displayName: 'Samples',
    })
  }

  const shareRoot = roots.find(isSampleShareRoot)
  if (shareRoot) await library.updateRoot(shareRoot.id, shareFields)
  else await library.addRoot({ kind: 'smb', ...shareFields, displayName: 'Sample share' })
}
