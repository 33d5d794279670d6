import { useContext, useState } from 'react'
import { useTranslation } from 'react-i18next'
import DiscardQuestion from '../../components/sheets/DiscardQuestion'
import SheetFrame from '../../components/sheets/SheetFrame'
import { OwnSheetContext, useSheet } from '../../state/useSheet'

/** What every sheet renders: a SheetFrame tied to the stack. It asks before dropping typed text. */
export default function Sheet({ hasUnsavedText = false, footer, ...frameProps }) {
  const { t } = useTranslation()
  const { isClosing, isInFront } = useContext(OwnSheetContext)
  const { closeSheet, removeSheet } = useSheet()
  const [isAsking, setIsAsking] = useState(false)

  const question = (
    <DiscardQuestion
      question={t('discardTyped')}
      onKeep={() => setIsAsking(false)}
      onDiscard={closeSheet}
    />
  )

  return (
    <SheetFrame
      {...frameProps}
      footer={isAsking ? question : footer}
      isVisible={!isClosing}
      takesBackButton={isInFront}
      onDismiss={hasUnsavedText ? () => setIsAsking(true) : closeSheet}
      onHidden={removeSheet}
    />
  )
}
