import { useTranslation } from 'react-i18next'
import { findNameProblem, MAX_NAME_LENGTH } from '../../utils/places/Names'
import TextField from '../controls/TextField'

/** A form's required `name` field. Store its value through `tidyName`. */
export default function NameField({ control, ...inputProps }) {
  const { t } = useTranslation('places')

  function validate(text) {
    const problem = findNameProblem(text)
    return problem ? t(`name.${problem}`, { max: MAX_NAME_LENGTH }) : true
  }

  return (
    <TextField
      control={control}
      name='name'
      rules={{ validate }}
      label={t('name.label')}
      hint={t('name.hint', { max: MAX_NAME_LENGTH })}
      autoFocus
      returnKeyType='done'
      {...inputProps}
    />
  )
}
