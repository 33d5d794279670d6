import { useContext, useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../../components/controls/Button'
import ProductChoice, { productText } from '../../components/upgrade/ProductChoice'
import PurchaseResult from '../../components/upgrade/PurchaseResult'
import StoreWait from '../../components/upgrade/StoreWait'
import { useProducts, usePurchase } from '../../state/useBilling'
import { useEntitlement } from '../../state/useEntitlement'
import { OwnSheetContext, useSheet } from '../../state/useSheet'
import Offer from '../upgrade/Offer'
import Sheet from './Sheet'

/** Calls back as the sheet starts to close, whether by a button, the backdrop or Back. */
function useOnClosing(onClosing) {
  const { isClosing } = useContext(OwnSheetContext)
  const callBack = useEffectEvent(onClosing)
  useEffect(() => {
    if (isClosing) callBack()
  }, [isClosing])
}

/** One step of the sheet, with its main button if it has one. */
function Step({ button, children }) {
  const { t } = useTranslation('upgrade')
  return (
    <Sheet icon='sparkles' title={t('title')} footer={button && <Button {...button} />}>
      {children}
    </Sheet>
  )
}

/** Offer, progress and result. After a purchase, `onUnlocked` goes on with what was gated. */
export default function UpgradeSheet({ feature, onUnlocked }) {
  const { t } = useTranslation('upgrade')
  const { isPro } = useEntitlement()
  const { closeSheet } = useSheet()
  const { status, products, retry } = useProducts()
  const { buy, restore, isWaiting, result, clearResult } = usePurchase()
  const [chosenId, setChosenId] = useState(null)

  useOnClosing(() => {
    if (isPro) onUnlocked?.()
  })

  if (isWaiting) {
    return (
      <Step>
        <StoreWait />
      </Step>
    )
  }
  if (isPro) {
    return (
      <Step button={{ label: t('continue'), onPress: closeSheet }}>
        <PurchaseResult result={result === 'restored' ? 'restored' : 'success'} />
      </Step>
    )
  }
  if (result) {
    return (
      <Step button={{ kind: 'secondary', label: t('backToOffer'), onPress: clearResult }}>
        <PurchaseResult result={result} />
      </Step>
    )
  }

  const product = products.find(({ id }) => id === chosenId) ?? products[0]
  const button = product
    ? { label: productText(t, product, 'buy'), onPress: () => buy(product.id) }
    : {
        kind: 'secondary',
        label: t('common:retry'),
        disabled: status === 'loading',
        onPress: retry,
      }
  return (
    <Step button={button}>
      <Offer feature={feature} onRestore={restore}>
        {status === 'loading' && <StoreWait />}
        {status === 'ready' && (
          <ProductChoice
            products={products}
            chosen={product}
            onChoose={({ id }) => setChosenId(id)}
          />
        )}
        {status === 'unavailable' && (
          <View className='rounded-2xl bg-page'>
            <PurchaseResult result='unavailable' isRow />
          </View>
        )}
      </Offer>
    </Step>
  )
}
