import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import Tappable from '../controls/Tappable'
import Typography from '../controls/Typography'
import { uvColors } from '../theme'

/** The UV index as a number and a word, on its band's colour. */
function UvChip({ uvIndex, band, onPress }) {
  const { t } = useTranslation('time')
  const { fill, text } = uvColors[band]
  const bandName = t(`uv.bands.${band}`)
  return (
    <Tappable
      aria-label={t('uv.description', { uvIndex, band: bandName })}
      className='min-h-11 min-w-16 items-center justify-center rounded-2xl px-2'
      style={{ backgroundColor: fill }}
      onPress={onPress}
    >
      <Typography isCompact variant='strong' style={{ color: text }}>
        {t('uv.index', { uvIndex })}
      </Typography>
      <Typography isCompact variant='caption' style={{ color: text }}>
        {bandName}
      </Typography>
    </Tappable>
  )
}

export default memo(UvChip)
