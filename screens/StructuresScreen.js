import { useTranslation } from 'react-i18next'
import Button from '../components/controls/Button'
import DiscButton from '../components/controls/DiscButton'
import EmptyState from '../components/controls/EmptyState'
import Page from '../components/controls/Page'
import PageList from '../components/controls/PageList'
import { useDrawing } from '../state/useDrawing'
import { useFirstTapOnly } from '../state/useFirstTapOnly'
import { useGatedButton } from '../state/useGate'
import { useStructures } from '../state/useStructures'
import StructureItem from './draw/StructureItem'
import { useDeleteStructure } from './draw/useDeleteStructure'
import UpgradeNotice from './upgrade/UpgradeNotice'

/** The user's drawings, erasers and height corrections. */
export default function StructuresScreen({ navigation }) {
  const { t } = useTranslation('draw')
  const { structures } = useStructures()
  const drawing = useDrawing()
  const deleteStructure = useFirstTapOnly(useDeleteStructure())

  function draw() {
    drawing.start()
    navigation.popTo('Map')
  }

  const { isLocked, onPress } = useGatedButton('structures', draw)
  const drawButton = { label: t('list.draw'), icon: 'add', isLocked, onPress }
  const isEmpty = structures.length === 0

  return (
    <Page
      title={t('list.title')}
      headerContent={!isEmpty && <DiscButton surface='filled' {...drawButton} />}
      onBack={navigation.goBack}
    >
      {isEmpty ? (
        <EmptyState icon='shapes-outline' message={t('list.empty')}>
          <Button {...drawButton} />
        </EmptyState>
      ) : (
        <PageList
          data={structures}
          keyExtractor={(structure) => structure.id}
          renderItem={({ item }) => <StructureItem structure={item} onDelete={deleteStructure} />}
          ListHeaderComponent={
            isLocked ? <UpgradeNotice feature='structures' message={t('list.locked')} /> : null
          }
        />
      )}
    </Page>
  )
}
