const MOVE_STEPS = 10

/** Plays a gesture in which `fingersAt(progress)` gives each finger's `{x, y}`. */
async function touch(page, fingersAt) {
  const session = await page.context().newCDPSession(page)
  function send(type, fingers) {
    const touchPoints = fingers.map((finger, id) => ({ ...finger, id }))
    return session.send('Input.dispatchTouchEvent', { type, touchPoints })
  }
  await send('touchStart', fingersAt(0))
  for (let step = 1; step <= MOVE_STEPS; step++) {
    await send('touchMove', fingersAt(step / MOVE_STEPS))
  }
  await send('touchEnd', [])
}

/** Drags the mouse sideways from the middle of a control. A negative distance goes left. */
async function dragSideways(control, distancePt) {
  const { mouse } = control.page()
  const { x, y, width, height } = await control.boundingBox()
  await mouse.move(x + width / 2, y + height / 2)
  await mouse.down()
  await mouse.move(x + width / 2 + distancePt, y + height / 2, { steps: MOVE_STEPS })
  await mouse.up()
}

module.exports = { dragSideways, touch }
