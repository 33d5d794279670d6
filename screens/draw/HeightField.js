import { useTranslation } from 'react-i18next'
import TextField from '../../components/controls/TextField'
import { useFormat } from '../../state/useFormat'
import { useSettings } from '../../state/useSettings'
import { toDisplayLength } from '../../utils/units/Length'
import { MAX_HEIGHT_M, parseHeight } from '../../utils/units/TypedHeight'

/** A form's `height`, typed in the user's units and checked by `parseHeight`. */
export default function HeightField(fieldProps) {
  const { t } = useTranslation('draw')
  const { units } = useSettings()
  const max = useFormat().length(MAX_HEIGHT_M)

  function validate(text) {
    const { status } = parseHeight(text, units)
    return status === 'ok' || t(`height.${status}`, { max })
  }

  return (
    <TextField
      name='height'
      rules={{ validate }}
      label={t('height.label')}
      hint={t('height.range', { max })}
      unit={toDisplayLength(MAX_HEIGHT_M, units).unit}
      inputMode='decimal'
      returnKeyType='done'
      selectTextOnFocus
      {...fieldProps}
    />
  )
}
