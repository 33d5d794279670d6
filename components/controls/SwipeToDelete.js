import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import Icon from './Icon'
import Typography from './Typography'

// Far enough that scrolling with a slanted thumb deletes nothing.
const DELETE_DISTANCE_PT = 96

/**
 * A list row that a swipe to the left deletes. `onDelete` resolves with whether it did, and the
 * row slides back if not. The row must also offer a button, for those who can't swipe.
 * `children(isSwiping)` draws the row, which must ignore the press that can end a swipe.
 */
export default function SwipeToDelete({ itemId, onDelete, children }) {
  const { t } = useTranslation()
  const swipeable = useRef(null)
  const [swipedId, setSwipedId] = useState(null)

  // The list recycles rows, so a swiped row comes back holding another item.
  useEffect(() => swipeable.current.reset(), [itemId])

  async function deleteOrClose() {
    const isDeleted = await onDelete()
    setSwipedId(null)
    if (!isDeleted) swipeable.current?.close()
  }

  const renderBacking = () => (
    <View aria-hidden className='flex-1 flex-row items-center justify-end gap-2 bg-danger px-4'>
      <Icon name='trash-outline' />
      <Typography variant='strong'>{t('delete')}</Typography>
    </View>
  )

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      rightThreshold={DELETE_DISTANCE_PT}
      renderRightActions={renderBacking}
      onSwipeableOpenStartDrag={() => setSwipedId(itemId)}
      onSwipeableClose={() => setSwipedId(null)}
      onSwipeableOpen={deleteOrClose}
    >
      <View className='bg-page'>{children(swipedId === itemId)}</View>
    </ReanimatedSwipeable>
  )
}
