const assert = require('node:assert/strict')
const { journey } = require('./support/browser')
const { dragSideways } = require('./support/gestures')

// A part of the map that holds no readout, arrow or button.
const GROUND = { x: 0, y: 460, width: 390, height: 100 }

journey('a drag of 60 points adds an hour and turns the shadows', {}, async (app) => {
  const { page, screenshot } = app
  const clockAt = (time) => page.getByLabel(`${time}, Mon`)
  await page.getByRole('button', { name: /^In (sun|shade)/ }).waitFor()
  const timeline = page.getByRole('slider', { name: 'Timeline' })
  // The clock runs until the first drag, so the starting minute is read after one.
  await dragSideways(timeline, 60)
  await page.getByLabel(/^16:\d\d, Mon/).waitFor()
  const minutes = (await timeline.getAttribute('aria-valuetext')).slice(-2)
  const groundBefore = await page.screenshot({ clip: GROUND })

  await dragSideways(timeline, -60)

  await clockAt(`17:${minutes}`).waitFor()
  await screenshot('timeline')
  assert.ok(!groundBefore.equals(await page.screenshot({ clip: GROUND })), 'the shadows moved')
})
