// Finds the point in a geo: address or a link to a map.

// Only sites known to put latitude first: some others use the same names the other way round.
const KNOWN_LINK =
  /\bgeo:|\b(?:google\.[a-z.]+|maps\.apple\.com|openstreetmap\.org|osm\.org|waze\.com)[/?]/

const NUMBER = '(-?\\d+(?:\\.\\d+)?)'
// Numbers that run on into words are an address, such as "12, 5th Avenue".
const NOTHING_MORE = '(?![.-]?\\d|[+,]*[a-z%])'
const PAIR = `${NUMBER},[+ ]*${NUMBER}${NOTHING_MORE}`

// A link often holds both its pin and the middle of its view. The pin comes first here.
const POINT_PATTERNS = [
  // Google lists earlier searches before the place itself, so this takes the last one.
  `^.*!3d${NUMBER}!4d${NUMBER}`,
  `^(?=.*[?&]mlat=${NUMBER}).*[?&]mlon=${NUMBER}`,
  `[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?${PAIR}`,
  `/(?:place|search)/${PAIR}`,
  `[?&](?:ll|center)=${PAIR}`,
  // A route's last stop. The middle of its view is no place at all.
  `/dir/.*/${PAIR}(?:/@|/?$)`,
  `^(?!.*/dir/).*/@${PAIR}`,
  `#map=[\\d.]+/${NUMBER}/${NUMBER}`,
  // Android writes geo:0,0?q=… for a search in words, which names no point.
  `geo:(?![0.]+,[0.]+\\?.*q=)${PAIR}`,
].map((pattern) => new RegExp(pattern))

/** The `{lat, lon}` that lower-case text links to, or null. Short links hold none. */
export function findLinkedPoint(text) {
  if (!KNOWN_LINK.test(text)) return null
  const link = text
    .replace(/%2c/g, ',')
    .replace(/%20|%2b/g, '+')
    .replace(/%3a/g, ':')
  const match = POINT_PATTERNS.map((pattern) => pattern.exec(link)).find(Boolean)
  return match ? { lat: Number(match[1]), lon: Number(match[2]) } : null
}

export function isLink(text) {
  return /https?:\/\//i.test(text)
}
