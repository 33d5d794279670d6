const { journey } = require('./support/browser')

journey(
  'buys Pro from a spot’s report, and keeps the chosen floor on the badge',
  { choices: { clock: 'winter' } },
  async ({ page, press, screenshot }) => {
    await press(/^In (sun|shade).*Bearing/)
    await press('Floor', 'radio')
    await press(/^Subscribe/)
    await press('Continue')
    await press('One floor up')
    await page.getByLabel(/^December, \d/).waitFor()
    await screenshot('report')

    await press('Close')
    await page.getByRole('button', { name: /^In (sun|shade) · 7 m/ }).waitFor()
  }
)
