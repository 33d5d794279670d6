import areas from './areas'
import common from './common'
import draw from './draw'
import heat from './heat'
import home from './home'
import legal from './legal'
import map from './map'
import places from './places'
import search from './search'
import settings from './settings'
import spot from './spot'
import storage from './storage'
import time from './time'
import upgrade from './upgrade'

export default {
  areas,
  common,
  draw,
  heat,
  home,
  legal,
  map,
  places,
  search,
  settings,
  spot,
  storage,
  time,
  upgrade,
}
