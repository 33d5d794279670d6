export default {
  notSaved: {
    places: 'La modification de vos lieux n’a pas été enregistrée',
    structures: 'La modification de vos structures n’a pas été enregistrée',
    viewState: 'La vue de la carte n’a pas été enregistrée',
    entitlement: 'L’état de vos achats n’a pas été enregistré',
    settings: 'Vos réglages n’ont pas été enregistrés',
  },
  notRead: {
    places: 'Des lieux enregistrés n’ont pas pu être lus',
    structures: 'Des structures n’ont pas pu être lues',
    viewState: 'La dernière vue de la carte n’a pas pu être lue',
    entitlement: 'L’état de vos achats n’a pas pu être lu',
    settings: 'Des réglages n’ont pas pu être lus',
  },
  reason: {
    writeFailed:
      'Le stockage du téléphone est peut-être plein. Libérez de l’espace, puis réessayez.',
    tooLarge: 'La liste est pleine. Supprimez des éléments, puis réessayez.',
    unreadable: 'Le stockage ne répond pas. Rien n’a été supprimé : relancez Shadehour.',
    newerFormat:
      'Ces données viennent d’une version plus récente. Elles restent intactes : mettez l’application à jour.',
    damaged:
      'Les données sont endommagées. Ce qui est lisible s’affiche, et l’original reste sur le téléphone.',
  },
}
