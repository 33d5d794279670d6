import AsyncStorage from '@react-native-async-storage/async-storage'
import { createAreaLibrary } from '../services/AreaLibrary'
import { createCasterSource } from '../services/CasterSource'
import { createGeocoder } from '../services/Geocoder'
import { createFakeBilling } from './billing.fake'
import { createFakeCasterSource } from './casterSource.fake'
import { createFakeClock } from './clock.fake'
import { createFakeGeocoder } from './geocoder.fake'
import { createFakeLocation } from './location.fake'
import { createFakeNetwork } from './network.fake'
import { createFakeStorage } from './storage.fake'
import { TEST_AREA } from './TestArea'

/** The bundled service until `setBehaviour` names one of its fake's behaviours. */
function switchable(bundled, fake) {
  let current = bundled
  const methods = Object.keys(bundled).map((name) => [name, (...args) => current[name](...args)])
  return {
    ...Object.fromEntries(methods),
    setBehaviour(behaviour) {
      current = behaviour === 'bundled' ? bundled : fake
      fake.setBehaviour(behaviour)
    },
  }
}

/** The real bundled data, with services that the dev menu can steer. The entry gives the rest. */
export function createDevServices({ files, ...platformServices }) {
  const areas = createAreaLibrary({ files })
  const clock = createFakeClock()
  return {
    ...platformServices,
    areas,
    billing: createFakeBilling({ clock, storage: AsyncStorage }),
    casterSource: switchable(createCasterSource(areas), createFakeCasterSource(TEST_AREA)),
    clock,
    geocoder: switchable(createGeocoder(areas), createFakeGeocoder()),
    location: createFakeLocation(),
    network: createFakeNetwork(),
    storage: createFakeStorage(AsyncStorage),
  }
}
