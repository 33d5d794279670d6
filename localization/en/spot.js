export default {
  bearing: 'Bearing',
  elevation: 'Elevation',
  opensReport: 'Opens the spot report',
  light: { sun: 'In sun', shade: 'In shade', down: 'Sun down', unknown: 'Sun up' },
  onRoof: '{{light}} · roof',
  next: {
    sunUntil: 'until {{time}}',
    sunAt: 'sun at {{time}}',
    sunPastMidnight: 'past midnight',
    noMoreSun: 'no more sun today',
    noSun: 'no sun today',
  },
}
