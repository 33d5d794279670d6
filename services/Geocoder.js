// Search, addresses and time zones from data that ships with the app. Nothing goes online.
// The gazetteer and the boundaries are megabytes each, so each is required when first needed.

import { bboxesOverlap } from '../utils/geo/Bbox'
import { bboxAround } from '../utils/geo/Distance'
import { runInSlices } from '../utils/jobs/Slices'
import { NAME_REACH_M, nearestName } from '../utils/search/Addresses'
import { indexAreaNames } from '../utils/search/AreaNames'
import { openGazetteer } from '../utils/search/Gazetteer'
import { suggest } from '../utils/search/Suggestions'
import { createCachedZoneLookup } from '../utils/time/ZoneLookup'

function* readGazetteer() {
  const data = require('../assets/data/gazetteer.json')
  yield
  return openGazetteer(data)
}

/** @param {object} areaLibrary gives the covered areas, whose streets and spots are found too */
export function createGeocoder(areaLibrary) {
  const namesByAreaId = new Map()
  let openedGazetteer
  let lookUpZone

  function loadGazetteer() {
    openedGazetteer ??= runInSlices(readGazetteer())
    return openedGazetteer
  }

  async function indexArea(area) {
    const { town } = (await loadGazetteer()).nearestTown(area.center)
    const names = await runInSlices(indexAreaNames(await areaLibrary.loadNames(area.id)))
    return { names, town }
  }

  /** An area whose names can't be read is left out, and is tried again at the next call. */
  async function withNames(area) {
    if (!namesByAreaId.has(area.id)) namesByAreaId.set(area.id, indexArea(area))
    try {
      return { area, ...(await namesByAreaId.get(area.id)) }
    } catch {
      namesByAreaId.delete(area.id)
      return null
    }
  }

  /** The list is read at every call, so an added area counts at once and a deleted one is gone. */
  async function loadSources(isWanted) {
    const listed = await areaLibrary.list()
    for (const id of namesByAreaId.keys()) {
      if (!listed.some((area) => area.id === id)) namesByAreaId.delete(id)
    }
    const areas = await Promise.all(listed.filter(isWanted).map(withNames))
    return { gazetteer: await loadGazetteer(), areas: areas.filter(Boolean) }
  }

  return {
    /** Suggestions for typed text, best first. Those around `near` rank higher. */
    async search(text, { near, language = 'en' } = {}) {
      return suggest(await loadSources(() => true), text, { near, language })
    },

    /** The nearest bundled name, as `{kind, name, distanceM}`. */
    async reverse(lat, lon, { language = 'en' } = {}) {
      const reach = bboxAround({ lat, lon }, NAME_REACH_M)
      const sources = await loadSources((area) => bboxesOverlap(area.bbox, reach))
      return nearestName(sources, { lat, lon }, language)
    },

    /** The IANA zone name at a point, or null on the open sea. */
    async zoneAt(lat, lon) {
      lookUpZone ??= createCachedZoneLookup(require('../assets/data/zones.json'))
      return lookUpZone({ lat, lon })
    },
  }
}
