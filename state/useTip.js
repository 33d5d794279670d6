import { useCallback, useEffect } from 'react'
import { useSheetStack } from './useSheet'
import { useStore, useStoredValue } from './useStored'
import { useHasScrubbed } from './useViewedTime'

const TIPS = ['timeline', 'longPress', 'report']

/** The next first-use tip, if any. It goes for good once it is dismissed or followed. */
export function useTip() {
  const store = useStore()
  const { seenTips = [] } = useStoredValue('settings')
  const hasScrubbed = useHasScrubbed()
  const openSheets = useSheetStack().map((sheet) => sheet.name)

  const markSeen = useCallback(
    (tip) =>
      store.update('settings', ({ seenTips: earlier = [], ...settings }) => ({
        ...settings,
        seenTips: [...earlier, tip],
      })),
    [store]
  )

  const isFollowed = {
    timeline: hasScrubbed,
    longPress: openSheets.includes('savePlace'),
    report: openSheets.includes('report'),
  }
  const unseenTips = TIPS.filter((tip) => !seenTips.includes(tip))
  const followedTip = unseenTips.find((tip) => isFollowed[tip])
  useEffect(() => {
    if (followedTip) markSeen(followedTip)
  }, [followedTip, markSeen])

  const [tip] = unseenTips
  return { tip, dismiss: () => markSeen(tip) }
}
