// Parses the local modules' Kotlin and Swift, and the JavaScript that calls them.
import { readFileSync, readdirSync } from 'node:fs'
import path from 'node:path'
import kotlin from '@ast-grep/lang-kotlin'
import swift from '@ast-grep/lang-swift'
import { parse, registerDynamicLanguage } from '@ast-grep/napi'
import { APP_DIRECTORY } from './expo-cli.js'

registerDynamicLanguage({ kotlin, swift })

export const MODULE_NAMES = ['files', 'loopback', 'smb']

const LANGUAGES_BY_EXTENSION = { '.kt': 'kotlin', '.swift': 'swift', '.js': 'JavaScript' }
const SOURCE_DIRECTORIES = { android: 'android/src', apple: 'ios' }
const PARAMETER_LIST_KINDS = {
  android: 'lambda_parameters',
  apple: 'lambda_function_type_parameters',
}

/** @returns {{ fileName: string, root: import('@ast-grep/napi').SgNode }[]} */
function parseDirectory(relativePath) {
  const directory = path.join(APP_DIRECTORY, relativePath)
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => path.extname(fileName) in LANGUAGES_BY_EXTENSION)
    .map((fileName) => {
      const source = readFileSync(path.join(directory, fileName), 'utf8')
      return {
        fileName,
        root: parse(LANGUAGES_BY_EXTENSION[path.extname(fileName)], source).root(),
      }
    })
}

/** @param {'android' | 'apple'} platform */
export const parseModuleSources = (moduleName, platform) =>
  parseDirectory(`modules/${moduleName}/${SOURCE_DIRECTORIES[platform]}`)

/** Returns the name that the module's index.js passes to requireNativeModule. */
export function readRequiredName(moduleName) {
  const source = readFileSync(path.join(APP_DIRECTORY, 'modules', moduleName, 'index.js'), 'utf8')
  return /requireNativeModule\('(\w+)'\)/.exec(source)[1]
}

/**
 * A signature is a function's name and parameter count, as in "stat/2".
 *
 * @returns {{ className: string, name: string, signatures: string[] }}
 */
export function readModuleDefinition(moduleName, platform) {
  const { root } = parseModuleSources(moduleName, platform).find(({ fileName }) =>
    /Module\.\w+$/.test(fileName),
  )
  const packageName = /^package (.+)$/m.exec(root.text())?.[1]
  const className = /class (\w+) ?: Module\b/.exec(root.text())[1]
  const functions = root.findAll({
    rule: { kind: 'call_expression', regex: '(?s)^AsyncFunction\\(.*\\}$' },
  })
  return {
    className: packageName ? `${packageName}.${className}` : className,
    name: /\bName\("(\w+)"\)/.exec(root.text())[1],
    signatures: functions.map((node) => formatSignature(node, platform)),
  }
}

function formatSignature(functionNode, platform) {
  const [, name] = /"(\w+)"/.exec(functionNode.text())
  const parameterList = functionNode.find({ rule: { kind: PARAMETER_LIST_KINDS[platform] } })
  // Expo supplies a Promise parameter itself.
  const parameters = parameterList
    .children()
    .filter((node) => node.isNamed() && !node.text().endsWith(': Promise'))
  return `${name}/${parameters.length}`
}

/** Returns the signatures of all calls in native/ on the variables named in `variableNames`. */
export function findCalledSignatures(variableNames) {
  const calls = parseDirectory('native').flatMap(({ root }) =>
    variableNames.flatMap((variableName) => root.findAll(`${variableName}.$NAME($$$ARGUMENTS)`)),
  )
  const signatures = calls.map((call) => {
    const callArguments = call.getMultipleMatches('ARGUMENTS').filter((node) => node.isNamed())
    return `${call.getMatch('NAME').text()}/${callArguments.length}`
  })
  return [...new Set(signatures)]
}
