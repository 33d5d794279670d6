import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import AreaRow from '../components/areas/AreaRow'
import FooterButton from '../components/areas/FooterButton'
import ProblemCard from '../components/areas/ProblemCard'
import Button from '../components/controls/Button'
import CardGroup from '../components/controls/CardGroup'
import Page, { PageBody } from '../components/controls/Page'
import Typography from '../components/controls/Typography'
import { showError } from '../state/Notices'
import { useAreaActions, useAreas } from '../state/useAreas'
import { useFormat } from '../state/useFormat'
import { useSheet } from '../state/useSheet'
import { useShowOnMap } from './map/useShowOnMap'

function UnreadableAreas() {
  const { t } = useTranslation('areas')
  const { removeUnreadable } = useAreaActions()
  const remove = () => removeUnreadable().catch(() => showError(t('edit.deleteFailed')))
  return (
    <View className='gap-2'>
      <ProblemCard cause={t('unreadable.cause')} remedy={t('unreadable.remedy')} />
      <Button
        kind='secondary'
        icon='trash-outline'
        label={t('unreadable.delete')}
        onPress={remove}
      />
    </View>
  )
}

/** Where there are shadows: the areas that the user added, then the bundled ones. */
export default function AreasScreen({ navigation }) {
  const { t } = useTranslation('areas')
  const { areas, hasUnreadable } = useAreas()
  const showOnMap = useShowOnMap()
  const { openSheet } = useSheet()
  const format = useFormat()
  const added = areas.filter(({ isBundled }) => !isBundled)
  const bundled = areas.filter(({ isBundled }) => isBundled)

  const renderRow = (area) => (
    <AreaRow
      key={area.id}
      area={area}
      format={format}
      onOpen={() => showOnMap(area.center)}
      onEdit={() => openSheet('renameArea', { area })}
    />
  )

  return (
    <Page title={t('title')} onBack={navigation.goBack}>
      <PageBody>
        <Typography tone='soft' className='px-1 leading-5'>
          {t('intro')}
        </Typography>
        {hasUnreadable && <UnreadableAreas />}
        {added.length > 0 && <CardGroup title={t('added')}>{added.map(renderRow)}</CardGroup>}
        <CardGroup title={t('bundled')}>{bundled.map(renderRow)}</CardGroup>
      </PageBody>
      <FooterButton icon='add' label={t('add')} onPress={() => navigation.navigate('AddArea')} />
    </Page>
  )
}
