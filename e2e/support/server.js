const { spawn } = require('node:child_process')
const { once } = require('node:events')
const net = require('node:net')
const path = require('node:path')

const PROJECT_ROOT = path.join(__dirname, '..', '..')
const UNATTENDED = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' }

async function findFreePort() {
  const probe = net.createServer().listen(0, '127.0.0.1')
  await once(probe, 'listening')
  const { port } = probe.address()
  await once(probe.close(), 'close')
  return port
}

/** Starts `npm run dev` on a free port. Resolves with `{url, stop}` once it is listening. */
async function startDevServer() {
  const port = await findFreePort()
  const server = spawn('npm', ['run', 'dev', '--', '--port', port], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...UNATTENDED },
    stdio: ['ignore', 'pipe', 'inherit'],
    // In a process group of its own, so that Metro's workers can be stopped with it.
    detached: true,
  })

  await new Promise((resolve, reject) => {
    server.stdout.on('data', (output) => output.includes('Waiting on') && resolve())
    server.on('exit', (code) => reject(new Error(`The dev server ended with code ${code}`)))
  })
  return { url: `http://localhost:${port}`, stop: () => process.kill(-server.pid) }
}

module.exports = { startDevServer }
