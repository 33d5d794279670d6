// What the app stores, and the shape each record must have to be used. Fields that this version
// doesn't know are kept as they are.

import * as v from 'valibot'

const between = (min, max) => v.pipe(v.number(), v.minValue(min), v.maxValue(max))

const Latitude = between(-90, 90)
const Longitude = between(-180, 180)
const IsoInstant = v.pipe(v.string(), v.isoTimestamp())

const Place = v.looseObject({
  id: v.string(),
  name: v.pipe(v.string(), v.nonEmpty()),
  lat: Latitude,
  lon: Longitude,
  address: v.nullable(v.string()),
  timeZone: v.nullable(v.string()),
  createdAt: IsoInstant,
  floor: v.nullish(v.pipe(v.number(), v.integer(), v.minValue(0))),
})

const Structure = v.looseObject({
  id: v.string(),
  vertices: v.pipe(v.array(v.looseObject({ lat: Latitude, lon: Longitude })), v.minLength(3)),
  heightM: v.pipe(v.number(), v.minValue(0)),
  label: v.nullable(v.string()),
  createdAt: IsoInstant,
  updatedAt: IsoInstant,
  isOff: v.optional(v.boolean()),
  correctsCasterId: v.optional(v.string()),
})

const VIEW_STATE_FIELDS = {
  centerLat: Latitude,
  centerLon: Longitude,
  zoom: v.number(),
  tilt: v.number(),
  heading: v.number(),
  mode: v.picklist(['2d', '3d', 'satellite']),
  overlay: v.picklist(['shadow', 'hours', 'annual']),
  hoursRange: v.picklist(['sunriseToSunset', 'nowToSunset', 'fullDay', 'betweenTimes']),
  customRange: v.looseObject({ fromMinute: v.number(), toMinute: v.number() }),
  viewedInstant: IsoInstant,
  timeZone: v.string(),
}

const ENTITLEMENT_FIELDS = {
  isPro: v.boolean(),
  kind: v.picklist(['none', 'subscription', 'lifetime']),
  expiresAt: v.nullable(IsoInstant),
  hoursPreviewUsed: v.boolean(),
  lastVerifiedAt: v.nullable(IsoInstant),
}

const SETTINGS_FIELDS = {
  units: v.picklist(['metric', 'imperial']),
  language: v.nullable(v.string()),
  seenTips: v.array(v.string()),
}

/** Each record is a list of `item`s, or an object whose `fields` may each be missing. */
export const RECORDS = {
  places: { key: 'SHADEHOUR::PLACES', item: Place },
  structures: { key: 'SHADEHOUR::STRUCTURES', item: Structure },
  viewState: { key: 'SHADEHOUR::VIEW_STATE', fields: VIEW_STATE_FIELDS },
  entitlement: { key: 'SHADEHOUR::ENTITLEMENT', fields: ENTITLEMENT_FIELDS },
  settings: { key: 'SHADEHOUR::SETTINGS', fields: SETTINGS_FIELDS },
}
