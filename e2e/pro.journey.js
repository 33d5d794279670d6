const assert = require('node:assert/strict')
const { journey } = require('./support/browser')

// Points right of and below the map's centre, which is the open lawn of Berlin's Lustgarten.
const TOWER_CORNERS = [
  { x: -20, y: 30 },
  { x: 90, y: 30 },
  { x: 90, y: 90 },
  { x: -20, y: 90 },
]
// At noon in June the sun is in the south-south-east, so the tower's shadow covers this.
const LAWN = { x: 0, y: -35 }

/** How light one pixel of the page is, from 0 to 255. */
async function lightnessAt(page, position) {
  const png = await page.screenshot({ clip: { ...position, width: 1, height: 1 } })
  return page.evaluate(
    async (bytes) => {
      const context = new OffscreenCanvas(1, 1).getContext('2d')
      context.drawImage(await createImageBitmap(new Blob([new Uint8Array(bytes)])), 0, 0)
      const [red, green, blue] = context.getImageData(0, 0, 1, 1).data
      return (red + green + blue) / 3
    },
    [...png]
  )
}

journey(
  'buys Pro, picks a date, draws a tower and sees its shadow',
  { choices: { clock: 'winter' } },
  async ({ page, press, screenshot }) => {
    await press('Date')
    await page.getByRole('radio', { name: /^Yearly/ }).click()
    await screenshot('upgrade')
    await press(/^Subscribe/)
    await press('Continue')
    await press(/^June solstice/)
    await page.getByRole('button', { name: /^In sun.*Elevation 58°/ }).waitFor()

    await press('Draw')
    const map = await page.getByRole('img', { name: /^Map/ }).boundingBox()
    const onPage = ({ x, y }) => ({ x: map.width / 2 + x, y: map.height / 2 + y })
    const sunlit = await lightnessAt(page, onPage(LAWN))
    for (const [index, corner] of TOWER_CORNERS.entries()) {
      await page.mouse.click(onPage(corner).x, onPage(corner).y)
      await page.getByLabel(`Corner ${index + 1}`).waitFor()
    }
    await page.getByLabel('Height').fill('120')
    await screenshot('draw')
    await press('Save')

    await page.getByRole('button', { name: /^In shade, sun at/ }).waitFor()
    const shaded = await lightnessAt(page, onPage(LAWN))
    assert.ok(shaded < sunlit - 30, `The lawn went from ${sunlit} to ${shaded}`)
  }
)
