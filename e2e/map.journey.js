const { journey } = require('./support/browser')
const { touch } = require('./support/gestures')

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
