import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import CornerHandle from '../../components/draw/CornerHandle'
import OutlineLines from '../../components/draw/OutlineLines'
import { useCamera, useCameraActions } from '../../state/useCamera'
import { useDrawing } from '../../state/useDrawing'
import { useErasedPrisms } from '../../state/useErasedPrisms'
import { faultOfOutline } from '../../utils/draw/Outline'
import { createLocalFrame } from '../../utils/geo/LocalFrame'
import GroundCanvas from '../map/GroundCanvas'
import GroundMarker from '../map/GroundMarker'
import EdgeLengths from './EdgeLengths'
import ErasePreview from './ErasePreview'

/** The outline being drawn, with its lengths and corners. Its body and shadow are the scene's. */
export default function DrawOverlay() {
  const { t } = useTranslation('draw')
  const { metresPerPoint } = useCamera()
  const { pointAt, positionOf } = useCameraActions()
  const drawing = useDrawing()
  const erased = useErasedPrisms()
  // The outline during a drag. The drawing gets it only on release, so that one Undo takes it back.
  const [dragged, setDragged] = useState(null)
  const vertices = dragged ?? drawing.vertices

  function pointNear(index, shift) {
    const { x, y } = positionOf(drawing.vertices[index])
    return pointAt({ x: x + shift.x, y: y + shift.y })
  }

  function outlineAfter(index, shift) {
    return drawing.vertices.map((vertex, at) => (at === index ? pointNear(index, shift) : vertex))
  }

  if (drawing.vertices.length === 0) return null
  return (
    <>
      {erased && <ErasePreview {...erased} />}
      <GroundCanvas origin={drawing.vertices[0]}>
        <OutlineLines
          corners={vertices.map(createLocalFrame(drawing.vertices[0]).toLocal)}
          isWrong={faultOfOutline(vertices) === 'crossesItself'}
          metresPerPoint={metresPerPoint}
        />
      </GroundCanvas>
      <EdgeLengths vertices={vertices} />
      {vertices.map((vertex, index) => (
        <GroundMarker key={index} point={vertex}>
          <CornerHandle
            label={t('cornerNumber', { number: index + 1 })}
            isLast={index === vertices.length - 1}
            onTap={(shift) => drawing.addCorner(pointNear(index, shift))}
            onDrag={(shift) => setDragged(outlineAfter(index, shift))}
            onDrop={(shift) => drawing.reshape(outlineAfter(index, shift))}
            onRelease={() => setDragged(null)}
          />
        </GroundMarker>
      ))}
    </>
  )
}
