import { boxCaster, treeCaster } from '../tests/support/casters'
import { BERLIN } from './location.fake'

/** A tower, a long block and a tree, whose shadows are easy to check by eye. */
export const TEST_AREA = [
  boxCaster({
    id: 'tower',
    center: BERLIN,
    eastM: -50,
    northM: 0,
    widthM: 20,
    depthM: 20,
    heightM: 60,
  }),
  boxCaster({
    id: 'block',
    center: BERLIN,
    eastM: 20,
    northM: -40,
    widthM: 80,
    depthM: 12,
    heightM: 15,
  }),
  treeCaster({
    id: 'tree',
    center: BERLIN,
    eastM: 40,
    northM: 30,
    widthM: 10,
    depthM: 10,
    heightM: 9,
  }),
]
