const { journey } = require('./support/browser')

const MOVE_STEPS = 10

/** Plays a gesture in which `fingersAt(progress)` gives each finger's `{x, y}`. */
async function touch(page, fingersAt) {
  const session = await page.context().newCDPSession(page)
  function send(type, fingers) {
    const touchPoints = fingers.map((finger, id) => ({ ...finger, id }))
    return session.send('Input.dispatchTouchEvent', { type, touchPoints })
  }
  await send('touchStart', fingersAt(0))
  for (let step = 1; step <= MOVE_STEPS; step++)
    await send('touchMove', fingersAt(step / MOVE_STEPS))
  await send('touchEnd', [])
}

const slideUp = (progress) => [150, 250].map((x) => ({ x, y: 480 - 180 * progress }))

const twistOneRadian = (progress) =>
  [-80, 80].map((reachPt) => ({
    x: 195 + reachPt * Math.cos(progress),
    y: 350 + reachPt * Math.sin(progress),
  }))

journey('two fingers turn and tilt the map, and the compass brings north back', {}, async (app) => {
  const { page, press, screenshot } = app
  await page.getByText('In sun').waitFor()

  await touch(page, twistOneRadian)
  await touch(page, slideUp)
  await press('Face north')
  await page.getByRole('button', { name: 'Face north' }).waitFor({ state: 'detached' })
  await screenshot('map-3d')

  await press('Layers')
  await page.getByRole('radio', { name: '3D', checked: true }).waitFor()
})
