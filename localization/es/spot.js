export default {
  bearing: 'Acimut',
  elevation: 'Elevación',
  opensReport: 'Abre el informe del punto',
  light: { sun: 'Al sol', shade: 'En sombra', down: 'De noche', unknown: 'De día' },
  onRoof: '{{light}} · tejado',
  next: {
    sunUntil: 'hasta {{time}}',
    sunAt: 'sol desde {{time}}',
    sunPastMidnight: 'aun a medianoche',
    noMoreSun: 'no más sol hoy',
    noSun: 'sin sol hoy',
  },
}
