import { useTranslation } from 'react-i18next'
import Titled from '../../components/controls/Titled'
import Typography from '../../components/controls/Typography'
import Sheet from './Sheet'

/** The 'terms' or 'privacy' page over the Upgrade sheet, where a screen would open behind it. */
export default function LegalSheet({ page }) {
  const { t } = useTranslation('legal')
  const { title, passages } = t(page, { returnObjects: true })
  return (
    <Sheet icon='document-text-outline' title={title}>
      {passages.map((passage) => (
        <Titled key={passage.title} title={passage.title}>
          <Typography tone='soft' selectable className='px-1 leading-5'>
            {passage.text}
          </Typography>
        </Titled>
      ))}
    </Sheet>
  )
}
