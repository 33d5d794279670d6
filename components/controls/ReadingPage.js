import CardGroup from './CardGroup'
import Page, { PageBody } from './Page'
import Typography from './Typography'

/** A page that is there to be read: a card for each `{title, text}` passage. */
export default function ReadingPage({ title, passages, onBack }) {
  return (
    <Page title={title} onBack={onBack}>
      <PageBody>
        {passages.map((passage) => (
          <CardGroup key={passage.title} title={passage.title}>
            <Typography tone='soft' selectable className='px-4 py-3 leading-5'>
              {passage.text}
            </Typography>
          </CardGroup>
        ))}
      </PageBody>
    </Page>
  )
}
