const assert = require('node:assert/strict')
const path = require('node:path')
const { test } = require('node:test')
const { chromium } = require('playwright-core')
const which = require('which')
const LIBRARY_NOTICES = require('../../dev/libraryNotices.json')

const APP_URL = process.env.SHADEHOUR_URL ?? 'http://localhost:8081'
const SCREENSHOT_FOLDER = path.join(__dirname, '..', 'screenshots')
// The first visit waits for Metro to build the bundle.
const LOAD_LIMIT_MS = 600_000
const STEP_LIMIT_MS = 60_000

const SIZES = { large: { width: 390, height: 844 }, small: { width: 320, height: 568 } }

function collectComplaints(page) {
  const complaints = []
  page.on('pageerror', (error) => complaints.push(error.stack))
  page.on('console', (message) => {
    const isComplaint = ['warning', 'error'].includes(message.type())
    const isKnown = LIBRARY_NOTICES.some((notice) => message.text().includes(notice.text))
    if (isComplaint && !isKnown) complaints.push(message.text())
  })
  return complaints
}

/**
 * Opens a fresh install of the dev app in Chromium.
 * @param {object} [options]
 * @param {'large' | 'small'} [options.size]
 * @param {object} [options.choices] the dev menu's choices; the clock is on 21 June unless told
 * @param {Function} [options.prepare] gets the page before the app loads
 */
async function openApp({
  size = 'large',
  locale = 'en-GB',
  choices = {},
  pixelRatio = 1,
  url = APP_URL,
  prepare,
} = {}) {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    args: ['--disable-background-networking', '--enable-unsafe-swiftshader'],
  })
  const page = await browser.newPage({
    viewport: SIZES[size],
    locale,
    deviceScaleFactor: pixelRatio,
  })
  page.setDefaultTimeout(STEP_LIMIT_MS)
  const complaints = collectComplaints(page)

  await page.addInitScript(
    (text) => localStorage.setItem('SHADEHOUR_DEV::CHOICES', text),
    JSON.stringify({ clock: 'summer', ...choices })
  )
  await prepare?.(page)
  await page.goto(url, { timeout: LOAD_LIMIT_MS })

  return {
    page,
    complaints,
    press: (name, role = 'button') => page.getByRole(role, { name, exact: true }).click(),
    screenshot: (name) =>
      page.screenshot({ path: path.join(SCREENSHOT_FOLDER, `${name}-${size}.png`) }),
    close: () => browser.close(),
  }
}

/** A test that walks through the app in Chromium, and fails if the console isn't clean. */
function journey(name, options, walk) {
  test(name, async (context) => {
    const app = await openApp(options)
    context.after(app.close)
    await walk(app)
    assert.deepEqual(app.complaints, [])
  })
}

module.exports = { journey, openApp }
