import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs'
import path from 'node:path'

const INDEX_FILE = 'index.js'
const INDEX_HEADER = `// Written by \`npm run data:area\`. The bundler needs each path spelled out, and a file
// behind a function is only built when it is first called.`

function indexEntryOf(root, folder) {
  const lines = readdirSync(path.join(root, folder))
    .filter((name) => name.endsWith('.json'))
    .map((name) => `    '${name}': () => require('./${folder}/${name}'),`)
  return ['  {', ...lines, '  },'].join('\n')
}

/** Replaces one area's folder under `root`, and lists every area's files for the bundler. */
export function writeBundle(root, folder, files) {
  rmSync(path.join(root, folder), { recursive: true, force: true })
  mkdirSync(path.join(root, folder), { recursive: true })
  for (const { name, text } of files) writeFileSync(path.join(root, folder, name), text)

  const entries = readdirSync(root, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => indexEntryOf(root, name))
  const lines = [INDEX_HEADER, 'export default [', ...entries, ']', '']
  writeFileSync(path.join(root, INDEX_FILE), lines.join('\n'))
}
