import { createContext, useContext, useEffect, useMemo, useReducer } from 'react'
import { useTranslation } from 'react-i18next'
import { figureAt, hasHoursAt, stalenessOf } from '../utils/heatMap/HeatMap'
import { reduceHeat, restoreHeat, statusOf } from '../utils/heatMap/HeatState'
import { coverageAt } from '../utils/shadow/Coverage'
import { showError } from './Notices'
import { useDrawing } from './useDrawing'
import { useEntitlement } from './useEntitlement'
import { useGate } from './useGate'
import { useHeatJob } from './useHeatJob'
import { useHeatRequest } from './useHeatRequest'
import { useViewState } from './useViewState'

/** The plan's feature behind each heat overlay. */
export const OVERLAY_FEATURES = { hours: 'hoursOfSun', annual: 'annualSunlight' }

const HeatMapContext = createContext(null)
const ProgressContext = createContext(0)

function useHeatState() {
  const { initial, remember } = useViewState()
  const { allows } = useEntitlement()
  const [state, dispatch] = useReducer(reduceHeat, initial, (viewState) => {
    const feature = OVERLAY_FEATURES[viewState.overlay]
    return restoreHeat(viewState, { isOverlayAllowed: Boolean(feature && allows(feature)) })
  })
  useEffect(() => remember(state.choice), [state.choice, remember])
  return [state, dispatch]
}

function useActions(overlay, dispatch) {
  const gate = useGate()
  return useMemo(
    () => ({
      choose: (fields) =>
        gate(OVERLAY_FEATURES[fields.overlay ?? overlay], () =>
          dispatch({ type: 'chose', fields })
        ),
      run: () => gate(OVERLAY_FEATURES[overlay], () => dispatch({ type: 'askedToRun' })),
      showShadows: () => dispatch({ type: 'closed' }),
      probeAt: (point) => dispatch({ type: 'probed', point }),
    }),
    [gate, overlay, dispatch]
  )
}

export function HeatMapProvider({ children }) {
  const { t } = useTranslation('heat')
  const { isPro, spendHoursPreview } = useEntitlement()
  const { isDrawing } = useDrawing()
  const [state, dispatch] = useHeatState()
  const { choice, heatMap: latest, probedPoint } = state
  const { request, obstacle } = useHeatRequest(choice)
  const staleness = latest && stalenessOf(latest, request)
  const status = statusOf(state, { isPro, obstacle, staleness })
  // Where an old heat map has nothing to say, the bare map would read as sunshine: shadows return.
  const isLeftBehind = staleness && status !== 'computing' && !hasHoursAt(latest, request.point)
  const heatMap = isLeftBehind ? null : latest

  // The scene holds the outline being drawn, which changes with every corner.
  const canStart = status === 'computing' && request.scene && !isDrawing
  const share = useHeatJob(canStart ? request : null, {
    onEarly: (early) => dispatch({ type: 'computed', heatMap: early }),
    onDone(finished) {
      dispatch({ type: 'computed', heatMap: finished })
      const { scene, point } = finished.request
      if (coverageAt(scene, point) !== 'none') spendHoursPreview()
    },
    onFail() {
      dispatch({ type: 'closed' })
      showError(t('failed'))
    },
  })

  const figure = useMemo(
    () => heatMap && probedPoint && figureAt(heatMap, probedPoint),
    [heatMap, probedPoint]
  )
  const actions = useActions(choice.overlay, dispatch)
  const period = request?.period
  const value = useMemo(
    () => ({
      choice,
      period,
      status,
      heatMap,
      isShowing: heatMap !== null,
      staleness,
      figure,
      ...actions,
    }),
    [choice, period, status, heatMap, staleness, figure, actions]
  )

  return (
    <HeatMapContext value={value}>
      <ProgressContext value={share}>{children}</ProgressContext>
    </HeatMapContext>
  )
}

/**
 * The overlay. `choice` is `{overlay, hoursRange, customRange}` and `period` what it means at the
 * viewed time. `heatMap` is the one on screen, and `figure` is that of its tapped point.
 * `choose(fields)` and `run()` are gated; `showShadows()` also cancels.
 */
export const useHeatMap = () => useContext(HeatMapContext)

/** How much of the running heat map is done, from 0 to 1. */
export const useHeatProgress = () => useContext(ProgressContext)
