export default {
  title: 'Lieux',
  empty: 'Appuyez longuement sur la carte pour enregistrer un lieu.',
  toMap: 'Aller à la carte',
  atLimit: 'Vous avez utilisé les {{limit}} lieux de la formule gratuite.',
  overLimit:
    'Avec la formule gratuite, seuls vos {{limit}} lieux les plus anciens sont modifiables. Vous pouvez toujours ouvrir et supprimer les autres.',
  readOnly: 'Lecture seule',
  saved: 'Lieu « {{name}} » enregistré',
  pin: 'Lieu enregistré : {{name}}',
  saveTitle: 'Enregistrer le lieu',
  editTitle: 'Modifier le lieu',
  findingAddress: 'Recherche de l’adresse…',
  addressLater: 'Vous pouvez enregistrer. L’adresse sera ajoutée plus tard.',
  name: {
    label: 'Nom',
    placeholder: 'Balcon, terrasse, potager…',
    hint: '1 à {{max}} caractères',
    blank: 'Saisissez un nom',
    tooLong: '{{max}} caractères au plus',
  },
  closeness: {
    at: '{{name}}',
    near: 'À proximité : {{name}}',
    far: 'Ville la plus proche : {{name}}',
  },
}
