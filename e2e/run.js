// Runs every journey in Chromium against a dev server of its own.

const { spawn } = require('node:child_process')
const { once } = require('node:events')
const fs = require('node:fs')
const { startDevServer } = require('./support/server')

async function main() {
  const journeys = fs.readdirSync(__dirname).filter((name) => name.endsWith('.journey.js'))
  const server = await startDevServer()
  process.on('exit', server.stop)
  process.on('SIGINT', () => process.exit(1))

  const runner = spawn(
    process.execPath,
    ['--test', '--test-concurrency=1', '--test-reporter=spec', ...journeys],
    {
      cwd: __dirname,
      env: { ...process.env, SHADEHOUR_URL: server.url },
      stdio: 'inherit',
    }
  )
  const [exitCode] = await once(runner, 'exit')
  process.exit(exitCode ?? 1)
}

main()
