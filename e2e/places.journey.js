const { journey } = require('./support/browser')
const { dragSideways } = require('./support/gestures')

// On the map, clear of the crosshair and the controls.
const PRESSED = { x: 260, y: 420 }

async function searchAndChoose({ page, press }, text, row) {
  await press('Search')
  await page.getByRole('searchbox').fill(text)
  await press(row)
}

async function savePlace({ page, press }, name) {
  await page.mouse.move(PRESSED.x, PRESSED.y)
  await page.mouse.down()
  await page.getByRole('dialog', { name: 'Save Place' }).waitFor()
  await page.mouse.up()
  await page.getByRole('textbox', { name: 'Name' }).fill(name)
  await press('Save')
  await page.getByRole('dialog').waitFor({ state: 'detached' })
}

// A touch stops a flight, so this waits out the longest.
const FLIGHT_MS = 3000

journey('search, save a place, reload and fly back to it', {}, async (app) => {
  const { page, press } = app
  const showsZone = (zone) => page.getByLabel(zone).waitFor()

  await searchAndChoose(app, '東京', 'Tokyo, Japan')
  await showsZone('UTC+9')
  await page.waitForTimeout(FLIGHT_MS)
  await savePlace(app, 'Hotel roof')
  await searchAndChoose(app, 'Unter den Linden 6', 'Unter den Linden 6, Berlin Mitte, Germany')
  await showsZone('UTC+2')

  await page.reload()
  await showsZone('UTC+2')
  await press('Places')
  await page.getByText('Near Tokyo, Japan').waitFor()
  await app.screenshot('places')
  await press('Hotel roof')
  await showsZone('UTC+9')
  await page.getByRole('button', { name: 'Saved place: Hotel roof' }).waitFor()
})

journey('swipe a place away and undo it', {}, async (app) => {
  const { page, press } = app
  await page.getByLabel('UTC+2').waitFor()
  await savePlace(app, 'Bench')
  await page.getByRole('alert').filter({ hasText: 'Bench' }).waitFor({ state: 'detached' })
  await press('Places')

  const row = page.getByRole('button', { name: 'Bench', exact: true })
  await dragSideways(row, -150)
  await page.getByText('Long-press the map to save a place.').waitFor()

  await press('Undo')
  await row.waitFor()
})
