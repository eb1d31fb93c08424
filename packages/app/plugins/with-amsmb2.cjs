// Links and embeds AMSMB2 in the iOS app. It is a dynamic framework, as libsmb2's LGPL requires,
// and the podspec's spm_dependency only adds it to the pod.
const { withXcodeProject } = require('expo/config-plugins')
const { url, revision, product } = require('../modules/smb/ios/amsmb2.json')

const ALL_BUILD_ACTIONS = 2 ** 31 - 1
const FRAMEWORKS_DESTINATION = 10

/** Adds an object to project.pbxproj and returns a reference to it. */
function addObject(project, comment, object) {
  const id = project.generateUuid()
  const section = (project.hash.project.objects[object.isa] ??= {})
  section[id] = object
  section[`${id}_comment`] = comment
  return { value: id, comment }
}

function addEmbedPhase(project, target) {
  const phase = {
    isa: 'PBXCopyFilesBuildPhase',
    name: '"Embed Frameworks"',
    buildActionMask: ALL_BUILD_ACTIONS,
    dstPath: '""',
    dstSubfolderSpec: FRAMEWORKS_DESTINATION,
    files: [],
    runOnlyForDeploymentPostprocessing: 0,
  }
  // Xcode reports a dependency cycle if this phase follows a script phase that reads Info.plist.
  const linkPhaseIndex = target.buildPhases.findIndex(({ comment }) => comment === 'Frameworks')
  target.buildPhases.splice(linkPhaseIndex + 1, 0, addObject(project, 'Embed Frameworks', phase))
  return phase
}

function addPackage(project) {
  const { firstProject: rootObject } = project.getFirstProject()
  const { uuid: targetId, firstTarget: target } = project.getFirstTarget()
  rootObject.packageReferences ??= []
  target.packageProductDependencies ??= []
  if (target.packageProductDependencies.some(({ comment }) => comment === product)) return

  const packageReference = addObject(project, product, {
    isa: 'XCRemoteSwiftPackageReference',
    repositoryURL: `"${url}"`,
    requirement: { kind: 'revision', revision },
  })
  const productReference = addObject(project, product, {
    isa: 'XCSwiftPackageProductDependency',
    package: packageReference.value,
    productName: product,
  })
  rootObject.packageReferences.push(packageReference)
  target.packageProductDependencies.push(productReference)

  const buildFile = { isa: 'PBXBuildFile', productRef: productReference.value }
  const linkPhase = project.pbxFrameworksBuildPhaseObj(targetId)
  linkPhase.files.push(addObject(project, `${product} in Frameworks`, buildFile))

  const embedPhase = addEmbedPhase(project, target)
  const signedBuildFile = { ...buildFile, settings: { ATTRIBUTES: ['CodeSignOnCopy'] } }
  embedPhase.files.push(addObject(project, `${product} in Embed Frameworks`, signedBuildFile))
}

module.exports = function withAmsmb2(config) {
  return withXcodeProject(config, (modConfig) => {
    addPackage(modConfig.modResults)
    return modConfig
  })
}
