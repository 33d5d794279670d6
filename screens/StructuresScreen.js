import { FlashList } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'
import Button from '../components/controls/Button'
import DiscButton from '../components/controls/DiscButton'
import EmptyState from '../components/controls/EmptyState'
import Page from '../components/controls/Page'
import { useDrawing } from '../state/useDrawing'
import { useEntitlement } from '../state/useEntitlement'
import { useGate } from '../state/useGate'
import { useStructures } from '../state/useStructures'
import StructureItem from './draw/StructureItem'
import UpgradeNotice from './upgrade/UpgradeNotice'

// Lets the last card scroll clear of the undo notice.
const LIST_PADDING = { paddingBottom: 80 }

const renderItem = ({ item }) => <StructureItem structure={item} />

/** The user's drawings, erasers and height corrections. */
export default function StructuresScreen({ navigation }) {
  const { t } = useTranslation('draw')
  const { structures } = useStructures()
  const isLocked = !useEntitlement().allows('structures')
  const gate = useGate()
  const drawing = useDrawing()

  function draw() {
    drawing.start()
    navigation.popTo('Map')
  }

  const isEmpty = structures.length === 0
  const drawButton = {
    label: t('list.draw'),
    icon: 'add',
    isLocked,
    onPress: () => gate('structures', draw),
  }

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
        <FlashList
          data={structures}
          keyExtractor={(structure) => structure.id}
          renderItem={renderItem}
          ListHeaderComponent={
            isLocked ? <UpgradeNotice feature='structures' message={t('list.locked')} /> : null
          }
          contentContainerStyle={LIST_PADDING}
          // Otherwise undoing the first card's deletion would put it back above the visible part.
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
    </Page>
  )
}
