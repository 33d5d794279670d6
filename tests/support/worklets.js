// Jest runs a worklet as an ordinary function. A phone rebuilds it from its source in another
// runtime, with copies of what it captured, and there it can crash in ways that Jest never sees.

import { transformFileSync } from '@babel/core'
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { createContext, runInContext } from 'node:vm'

const ROOT = join(__dirname, '..', '..')
const APP_FOLDERS = ['components', 'screens', 'services', 'state', 'utils']
// Reanimated gives Jest a plain version of this, and phones a worklet.
const WORKLETS_ON_PHONES = ['cancelAnimation']

const bareRuntime = createContext({})
const originalsOnJsThread = new WeakMap()

/** The worklets that have run in isolation so far, by the names that Babel gave them. */
export const namesOfWorkletsRun = new Set()

const nameIn = (code) => /function (\w+)/.exec(code)[1]
const isAppWorklet = (value) => value?.__initData?.location.includes('node_modules') === false

function copyFunction(original, name) {
  if (name === 'scheduleOnRN') {
    return (target, ...args) => {
      if (!originalsOnJsThread.has(target)) throw new Error('Not a function of the JS thread')
      original(originalsOnJsThread.get(target), ...args)
    }
  }
  if (original.__workletHash || WORKLETS_ON_PHONES.includes(name)) return isolate(original)
  function refuse() {
    throw new Error(`A worklet called ${name}, which is not a worklet`)
  }
  originalsOnJsThread.set(refuse, original)
  return refuse
}

function copyToUiThread(value, name) {
  if (typeof value === 'function') return copyFunction(value, name)
  const isSharedByReference = value?._isReanimatedSharedValue || value?.__typename__
  if (value === null || typeof value !== 'object' || isSharedByReference) return value
  if (Array.isArray(value)) return value.map((item) => copyToUiThread(item, name))
  if (value.constructor?.name !== 'Object') throw new Error(`${name} can't be copied to a worklet`)
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, copyToUiThread(item, key)])
  )
}

/** One of the app's worklets as a phone would run it. Anything else is returned as it is. */
export function isolate(worklet) {
  if (!isAppWorklet(worklet)) return worklet
  const { code } = worklet.__initData
  const rebuilt = runInContext(`(${code})`, bareRuntime)
  const __closure = copyToUiThread(worklet.__closure)
  function run(...args) {
    namesOfWorkletsRun.add(nameIn(code))
    return rebuilt.apply({ __closure }, copyToUiThread(args, 'An argument'))
  }
  return Object.assign(run, worklet)
}

/** The library with those of its functions that are named isolating the worklets they are given. */
export function isolatingIn(library, names) {
  const isolating =
    (name) =>
    (...args) =>
      library[name](...args.map(isolate))
  const replaced = Object.fromEntries(names.map((name) => [name, isolating(name)]))
  return { __esModule: true, ...library, ...replaced }
}

function workletNamesIn(file) {
  const source = readFileSync(file, 'utf8')
  // Babel marks a gesture's callbacks as worklets even when the gesture keeps to the JS thread.
  if (!/worklet|reanimated|Gesture\./.test(source) || source.includes('.runOnJS(true)')) return []
  const { code } = transformFileSync(file, { caller: { name: 'metro', platform: 'ios' } })
  return (code.match(/code: ?"function \w+/g) ?? []).map(nameIn)
}

/** The names of all the worklets in the app's source. */
export function namesOfAllWorklets() {
  return APP_FOLDERS.map((folder) => join(ROOT, folder))
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => join(folder, file)))
    .filter((file) => file.endsWith('.js') && !file.endsWith('.test.js'))
    .flatMap(workletNamesIn)
}
