export default {
  bearing: 'Azimut',
  elevation: 'Hauteur',
  opensReport: 'Ouvre le bilan du lieu',
  light: { sun: 'Au soleil', shade: 'À l’ombre', down: 'Soleil couché', unknown: 'Soleil levé' },
  onRoof: '{{light}} · toit',
  next: {
    sunUntil: 'jusqu’à {{time}}',
    sunAt: 'soleil à {{time}}',
    sunPastMidnight: 'même à minuit',
    noMoreSun: 'plus de soleil ce jour',
    noSun: 'pas de soleil ce jour',
  },
}
