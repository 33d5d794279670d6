import { useMutation } from '@tanstack/react-query'
import { createContext, useContext, useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { showInfo } from './Notices'
import { useCamera, useCameraActions } from './useCamera'
import { useServices } from './useServices'
import { useViewState } from './useViewState'

const LocationContext = createContext(null)

const isSamePoint = (a, b) => a.lat === b.lat && a.lon === b.lon

/** Finds the user on the first launch and on request. Later launches keep the last viewed point. */
export function LocationProvider({ children }) {
  const { t } = useTranslation('home')
  const { location } = useServices()
  const { initial } = useViewState()
  const { camera } = useCamera()
  const { flyTo, jumpTo } = useCameraActions()
  const [failure, setFailure] = useState(null)

  const finding = useMutation({
    mutationFn: () => location.locate(),
    onSuccess({ status, lat, lon }, { askedAt, moveTo }) {
      setFailure(status === 'ok' ? null : { status, at: askedAt })
      // A slow fix must not pull the map away from where the user has gone since.
      if (status === 'ok' && isSamePoint(askedAt, camera)) moveTo({ lat, lon })
    },
  })

  function noteDenial(isDenied) {
    if (isDenied) setFailure({ status: 'denied', at: camera })
  }

  const start = useEffectEvent(() => {
    const isFirstLaunch = initial.centerLat === undefined
    if (isFirstLaunch) finding.mutate({ askedAt: camera, moveTo: jumpTo })
    else location.isDenied().then(noteDenial)
  })
  useEffect(() => {
    start()
  }, [])

  // After a refusal the system no longer prompts, so the button says where to change it.
  function explain({ status }) {
    if (status !== 'ok') showInfo(t(`locateHelp.${status}`))
  }

  const value = {
    problem: failure && isSamePoint(failure.at, camera) ? failure.status : null,
    isLocating: finding.isPending,
    locate: () => finding.mutate({ askedAt: camera, moveTo: flyTo }, { onSuccess: explain }),
  }
  return <LocationContext value={value}>{children}</LocationContext>
}

/**
 * `{problem, isLocating, locate()}`. `problem` is 'denied' or 'unavailable' until the user has
 * searched or panned to a place, and null otherwise.
 */
export const useLocation = () => useContext(LocationContext)
