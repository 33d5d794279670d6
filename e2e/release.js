// Checks what `expo export` wrote to dist/, and prints each bundle's size.

const assert = require('node:assert/strict')
const fs = require('node:fs')
const path = require('node:path')

const DIST = path.join(__dirname, '..', 'dist')
const TOOLING = /^\/?(dev|tests|e2e|scripts)\//

const readJson = (name) => JSON.parse(fs.readFileSync(path.join(DIST, name), 'utf8'))

for (const platform of ['ios', 'android']) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform]
  const { sources } = readJson(`${bundle}.map`)

  assert.ok(sources.includes('/App.js'), `The ${platform} source map doesn't list the app`)
  const tooling = sources.filter((source) => TOOLING.test(source))
  assert.deepEqual(tooling, [], `The ${platform} release contains development code`)

  const sizeMb = fs.statSync(path.join(DIST, bundle)).size / 1e6
  console.log(`${platform}: ${sizeMb.toFixed(1)} MB, ${sources.length} modules, none from dev/`)
}
