const { journey } = require('./support/browser')

journey(
  'a free user previews hours of sun between two times, and taps a figure',
  {},
  async (app) => {
    const { page, press, screenshot } = app
    await press('Layers')
    await press('Hours of sun', 'radio')
    await press('Between two times', 'radio')
    await screenshot('heat-layers')

    await page.getByRole('dialog').getByRole('button', { name: 'Use my free preview' }).click()
    await press('See the map')
    await page.getByText('Mon 21 Jun · 13:00–17:00').waitFor()

    // The middle of the Lustgarten is in the open all afternoon.
    await page.getByRole('img', { name: 'Map', exact: true }).click()
    await page.getByText('4.0 h of sun').waitFor()
    await screenshot('heat-map')

    await press('Layers')
    await press('Whole day', 'radio')
    await page.getByRole('heading', { name: 'Shadehour Pro' }).waitFor()
  }
)
