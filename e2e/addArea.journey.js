const path = require('node:path')
const { journey } = require('./support/browser')

const AREA_FILE = path.join(__dirname, '../tests/fixtures/areas/block.osm')

journey('adds a file, reloads, finds an address in it and sees shadows', {}, async (app) => {
  const { page, press, screenshot } = app
  await press('Settings')
  await press('Areas')
  await press('Add an area')
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press('Choose a file')])
  await chooser.setFiles(AREA_FILE)
  await press('Show on the map')

  await page.reload()
  await press('Search')
  await page.getByLabel('Search for a place').fill('7 rue des erables')
  await page.getByRole('button', { name: /^7 Rue des Érables/ }).click()

  // The address is the middle of its house, so only the added file can put a roof there.
  await page.getByText('In sun · roof').waitFor()
  await screenshot('added-area')
})
