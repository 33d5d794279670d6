export default {
  title: 'Ajustes',
  units: 'Unidades',
  metric: 'Métricas',
  imperial: 'Imperiales',
  language: 'Idioma',
  deviceLanguage: 'Sistema',
  mapData: 'Edificios y árboles',
  areas: 'Zonas',
  areasDetail: 'Dónde hay sombras y cómo añadir tu calle',
  structures: 'Estructuras',
  structuresDetail: 'Lo que has dibujado, borrado o corregido',
  about: 'Acerca de',
  terms: 'Condiciones',
  privacy: 'Privacidad',
  tagline: 'Mapa de sol y sombra',
  version: 'Versión {{version}}',
  method: {
    title: 'Cómo se calcula',
    passages: [
      {
        title: 'El sol',
        text: 'Su posición, su salida y su puesta se calculan en tu teléfono a partir del momento y el lugar. Las horas son las del lugar que ves; «≈» indica un huso deducido de la longitud.',
      },
      {
        title: 'Las sombras',
        text: 'Edificios y árboles son bloques macizos de tejado plano sobre suelo llano. También cuentan los que quedan fuera de la pantalla, y una sombra llega como mucho a {{longestShadow}}. Un punto dentro de un edificio se evalúa en su tejado. El mapa dibuja las sombras en el suelo y en el tejado que está bajo la mira; los mapas de sol muestran todos los tejados.',
      },
      {
        title: 'Las alturas',
        text: 'Las alturas de los edificios son sobre todo estimaciones de datos abiertos: la altura cartografiada si existe; si no, {{storey}} por planta; si no, la de edificios parecidos cercanos. Los árboles salen de alturas del dosel o de árboles cartografiados, de {{tree}} salvo que el mapa diga otra cosa.',
      },
      {
        title: 'Las horas de sol',
        text: 'El mapa de un día comprueba el sol cada {{dayStep}} minutos. El anual, cada {{yearStep}} minutos los días 1 y 15 de cada mes. El informe de un punto comprueba cada minuto, así que su total puede variar un poco.',
      },
      {
        title: 'El índice UV',
        text: 'Es una estimación con cielo despejado, basada solo en la elevación del sol. Ignora la sombra local, el ozono, la altitud y la nieve, y no es un consejo médico.',
      },
      {
        title: 'Lo que queda fuera',
        text: 'No se modelan las nubes ni el tiempo. Tampoco el relieve, los tejados inclinados, los balcones, los toldos ni las ramas desnudas en invierno. Compruébalo en el lugar antes de una decisión costosa.',
      },
      {
        title: 'Cuando faltan datos',
        text: 'Si no hay ningún edificio ni árbol conocido a menos de {{coverage}}, Shadehour solo indica que es de día y muestra rayado el mapa de sol. Puedes añadir tu barrio en Zonas.',
      },
    ],
  },
  credits: {
    title: 'Fuentes de los datos',
    passages: [
      {
        title: 'Edificios, árboles y direcciones',
        text: '© colaboradores de OpenStreetMap, con licencia Open Database License 1.0: openstreetmap.org/copyright',
      },
      {
        title: 'Dosel arbóreo de Eugene',
        text: 'Derivado del levantamiento lidar Autzen de Watershed Sciences, Inc., 2010.',
      },
      {
        title: 'Ciudades y regiones',
        text: 'GeoNames (geonames.org), con licencia CC BY 4.0, datos modificados.',
      },
      {
        title: 'Husos horarios',
        text: 'Límites de timezone-boundary-builder, © colaboradores de OpenStreetMap, ODbL 1.0, simplificados. Reglas horarias de la base de datos de la IANA.',
      },
      {
        title: 'Mapa e imágenes',
        text: 'Google Maps muestra el mapa bajo las sombras. No se usa para buscar ni para calcular.',
      },
    ],
  },
}
