export default {
  title: 'Settings',
  units: 'Units',
  metric: 'Metric',
  imperial: 'Imperial',
  language: 'Language',
  deviceLanguage: 'Device',
  mapData: 'Buildings and trees',
  areas: 'Areas',
  areasDetail: 'Where there are shadows, and how to add your street',
  structures: 'Structures',
  structuresDetail: 'What you drew, erased or corrected',
  about: 'About',
  terms: 'Terms',
  privacy: 'Privacy',
  tagline: 'Sun and shadow map',
  version: 'Version {{version}}',
  method: {
    title: 'How figures are made',
    passages: [
      {
        title: 'The sun',
        text: 'Its position, sunrise and sunset are calculated on your phone from the moment and the place. Times are in the zone of the place you are viewing; “≈” marks a zone guessed from longitude.',
      },
      {
        title: 'Shadows',
        text: 'Buildings and trees are solid, flat-topped blocks on flat ground. Those off the screen count too, and a shadow reaches at most {{longestShadow}}. A point inside a building is judged on its roof. The map draws shadows on the ground and on the roof under the crosshair; the heat maps show every roof.',
      },
      {
        title: 'Heights',
        text: 'Building heights are mostly estimates from open map data: a mapped height if there is one, else {{storey}} a floor, else the height of similar buildings nearby. Trees come from canopy heights or mapped trees, which stand {{tree}} tall unless the map says otherwise.',
      },
      {
        title: 'Hours of sun',
        text: 'A day’s heat map checks the sun every {{dayStep}} minutes. The annual map checks it every {{yearStep}} minutes on the 1st and 15th of each month. A spot report checks every minute, so its total can differ a little.',
      },
      {
        title: 'UV',
        text: 'The UV index is a clear-sky estimate from the sun’s elevation alone. It ignores local shade, ozone, altitude and snow, and is not medical advice.',
      },
      {
        title: 'What is left out',
        text: 'Clouds and weather are not modelled. Nor are hills, pitched roofs, balconies, awnings or bare branches in winter. Check on the spot before a costly decision.',
      },
      {
        title: 'Missing data',
        text: 'Where the data has no building or tree within {{coverage}}, Shadehour says only that the sun is up, and hatches the heat map. You can add your own neighbourhood under Areas.',
      },
    ],
  },
  credits: {
    title: 'Data credits',
    passages: [
      {
        title: 'Buildings, trees and addresses',
        text: '© OpenStreetMap contributors, under the Open Database License 1.0: openstreetmap.org/copyright',
      },
      {
        title: 'Tree canopy in Eugene',
        text: 'Derived from the Autzen lidar survey by Watershed Sciences, Inc., 2010.',
      },
      {
        title: 'Towns and regions',
        text: 'GeoNames (geonames.org), under CC BY 4.0, modified.',
      },
      {
        title: 'Time zones',
        text: 'Boundaries from timezone-boundary-builder, © OpenStreetMap contributors, ODbL 1.0, simplified. Clock rules from the IANA time zone database.',
      },
      {
        title: 'Map and imagery',
        text: 'Google Maps shows the map under the shadows. It is not used for search or for any figure.',
      },
    ],
  },
}
