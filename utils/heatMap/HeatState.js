// When a heat map is computed. Pro's follows the view from the moment that it is chosen. A free
// user has one preview, so there each run waits to be asked for. A launch starts neither.

const DEFAULT_RANGE = 'sunriseToSunset'
const DEFAULT_TIMES = { fromMinute: 13 * 60, toMinute: 17 * 60 }
const UNTOUCHED = { isChosen: false, isAsked: false, heatMap: null, probedPoint: null }

/** The state at launch, from a stored ViewState in which any field may be missing. */
export function restoreHeat(viewState, { isOverlayAllowed }) {
  const { overlay, hoursRange = DEFAULT_RANGE, customRange = DEFAULT_TIMES } = viewState
  const choice = { overlay: isOverlayAllowed ? overlay : 'shadow', hoursRange, customRange }
  return { ...UNTOUCHED, choice }
}

export function reduceHeat(state, event) {
  switch (event.type) {
    case 'chose':
      return {
        ...state,
        isChosen: true,
        isAsked: false,
        choice: { ...state.choice, ...event.fields },
      }
    case 'askedToRun':
      return { ...state, isChosen: true, isAsked: true }
    case 'computed':
      // A slice can end just after Cancel, before the job has heard of it.
      if (!state.isChosen) return state
      return { ...state, heatMap: event.heatMap, isAsked: state.isAsked && !event.heatMap.isFinal }
    case 'probed':
      return { ...state, probedPoint: event.point }
    case 'closed':
      return { ...UNTOUCHED, choice: { ...state.choice, overlay: 'shadow' } }
    default:
      throw new Error(`Unknown heat map event: ${event.type}`)
  }
}

/**
 * 'off', 'idle' (waits to be asked), 'computing' or 'current'; or else the obstacle to a run, or
 * the staleness of a heat map that stays as it is.
 */
export function statusOf({ choice, isChosen, isAsked, heatMap }, { isPro, obstacle, staleness }) {
  if (choice.overlay === 'shadow') return 'off'
  if (heatMap?.isFinal && !staleness) return 'current'
  if (isAsked || (isPro && isChosen)) return obstacle ?? 'computing'
  return staleness ?? obstacle ?? 'idle'
}
