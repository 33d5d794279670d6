import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Icon from '../controls/Icon'
import Tappable from '../controls/Tappable'
import Typography from '../controls/Typography'

/** A product's `name`, `terms` or `buy` text. `t` translates the upgrade strings. */
export function productText(t, { kind, period, price }, part) {
  return t(`products.${period ?? kind}.${part}`, { price })
}

function ProductCard({ product, isChosen, onPress }) {
  const { t } = useTranslation('upgrade')
  return (
    <Tappable
      role='radio'
      aria-checked={isChosen}
      onPress={onPress}
      className={`flex-1 gap-0.5 rounded-2xl border-2 p-3 ${isChosen ? 'border-accent bg-accentTint' : 'border-control bg-page'}`}
    >
      <View className='flex-row items-center gap-1'>
        <Typography variant='strong' className='flex-1'>
          {productText(t, product, 'name')}
        </Typography>
        <Icon
          name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
          sizePt={20}
          tone={isChosen ? 'accent' : 'muted'}
        />
      </View>
      <Typography variant='clock' isCompact>
        {product.price}
      </Typography>
      <Typography variant='body' tone='soft'>
        {productText(t, product, 'terms')}
      </Typography>
    </Tappable>
  )
}

/** The store's products side by side, one of them chosen. */
export default function ProductChoice({ products, chosen, onChoose }) {
  const { t } = useTranslation('upgrade')
  return (
    <View role='radiogroup' aria-label={t('plan.heading')} className='flex-row gap-2'>
      {products.map((product) => (
        <ProductCard
          key={product.id}
          product={product}
          isChosen={product.id === chosen.id}
          onPress={() => onChoose(product)}
        />
      ))}
    </View>
  )
}
