import { StyleSheet, View } from 'react-native'
import { OwnSheetContext, useSheetStack } from '../../state/useSheet'
import CorrectHeightSheet from './CorrectHeightSheet'
import DateSheet from './DateSheet'
import LayersSheet from './LayersSheet'
import LegalSheet from './LegalSheet'
import RenameAreaSheet from './RenameAreaSheet'
import RenamePlaceSheet from './RenamePlaceSheet'
import ReportSheet from './ReportSheet'
import SavePlaceSheet from './SavePlaceSheet'
import UpgradeSheet from './UpgradeSheet'

const SHEETS = {
  correctHeight: CorrectHeightSheet,
  date: DateSheet,
  layers: LayersSheet,
  legal: LegalSheet,
  renameArea: RenameAreaSheet,
  renamePlace: RenamePlaceSheet,
  report: ReportSheet,
  savePlace: SavePlaceSheet,
  upgrade: UpgradeSheet,
}

const styles = StyleSheet.create({
  inFront: { pointerEvents: 'auto' },
  behind: { pointerEvents: 'none' },
})

/** Shows the open sheets over the screens. */
export default function SheetHost() {
  const stack = useSheetStack()
  const frontId = stack.findLast((sheet) => !sheet.isClosing)?.id

  return stack.map(({ id, name, props, isClosing }) => {
    const OpenSheet = SHEETS[name]
    const isInFront = id === frontId
    return (
      <View
        key={id}
        // Otherwise a phone would reattach the sheet's views each time that it is hidden or shown.
        collapsable={false}
        aria-hidden={!isInFront}
        style={[StyleSheet.absoluteFill, isInFront ? styles.inFront : styles.behind]}
      >
        <OwnSheetContext value={{ id, isClosing, isInFront }}>
          <OpenSheet {...props} />
        </OwnSheetContext>
      </View>
    )
  })
}
