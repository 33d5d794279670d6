export default {
  title: 'Shadehour Pro',
  alsoIncluded: 'Également inclus',
  included: 'Inclus',
  features: {
    otherDays: {
      name: 'Toutes les dates',
      detail:
        'La formule gratuite montre aujourd’hui. Pro montre l’hiver, l’été et tous les autres jours.',
    },
    hoursOfSun: {
      name: 'Heures de soleil',
      detail: 'Vous avez utilisé votre aperçu gratuit. Pro calcule les heures de soleil à volonté.',
    },
    annualSunlight: {
      name: 'Soleil sur l’année',
      detail: 'Cartographiez un an de soleil sur chaque rue, jardin et toit.',
    },
    structures: {
      name: 'Calcul d’ombres',
      detail: 'Dessinez ou effacez un bâtiment, et voyez aussitôt les ombres changer.',
    },
    spotHeight: {
      name: 'Soleil par étage',
      detail: 'Étudiez une fenêtre ou un balcon à sa hauteur, et non depuis la rue.',
    },
    spotYear: {
      name: 'L’année d’un point',
      detail: 'Voyez quand un point est au soleil, mois par mois et heure par heure.',
    },
    sunArc: {
      name: 'Course du soleil',
      detail: 'Faites glisser le soleil le long de sa course pour régler l’heure.',
    },
    morePlaces: {
      name: 'Lieux illimités',
      detail:
        'La formule gratuite garde trois lieux. Avec Pro, vous en enregistrez et en modifiez autant que vous voulez.',
    },
  },
  coverage:
    'Les bâtiments ou les arbres ne sont fournis que pour ces zones : {{areas}}. Ailleurs, ajoutez gratuitement la vôtre depuis un fichier, ou dessinez-la avec Pro.',
  products: {
    month: { name: 'Mensuel', terms: 'par mois', buy: 'S’abonner pour {{price}} par mois' },
    year: { name: 'Annuel', terms: 'par an', buy: 'S’abonner pour {{price}} par an' },
    lifetime: { name: 'À vie', terms: 'en une fois', buy: 'Acheter pour {{price}}' },
  },
  smallPrint:
    'L’abonnement se renouvelle automatiquement au même prix, sauf résiliation au moins 24 heures avant son terme, dans les abonnements de votre compte. La carte du jour reste gratuite.',
  restore: 'Restaurer les achats',
  continue: 'Continuer',
  backToOffer: 'Revenir à l’offre',
  waiting: 'En attente de la boutique…',
  results: {
    success: { title: 'Pro est activé', detail: 'Merci. Toutes les fonctions sont à vous.' },
    restored: { title: 'Achat restauré', detail: 'Pro est activé sur cet appareil.' },
    cancel: { title: 'Achat annulé', detail: 'Rien ne vous a été facturé.' },
    pending: {
      title: 'En attente d’approbation',
      detail: 'Pro s’activera automatiquement une fois le paiement approuvé. Inutile de racheter.',
    },
    error: {
      title: 'L’achat a échoué',
      detail: 'Vous gardez la formule gratuite. Vérifiez votre moyen de paiement, puis réessayez.',
    },
    nothingToRestore: {
      title: 'Rien à restaurer',
      detail:
        'Ce compte n’a aucun achat actif. Vérifiez que c’est bien celui avec lequel vous avez payé.',
    },
    unavailable: {
      title: 'Boutique indisponible',
      detail: 'La boutique est injoignable. Vérifiez votre connexion, ou réessayez plus tard.',
    },
  },
  plan: {
    heading: 'Formule',
    upgrade: 'Passer à Pro',
    free: {
      title: 'Gratuite',
      detail: 'La carte du jour, la recherche et trois lieux enregistrés',
    },
    lifetime: { title: 'Pro, à vie', detail: 'Toutes les fonctions, sans rien de plus à payer' },
    subscription: {
      title: 'Pro, abonnement',
      detail: 'Payé jusqu’au {{date}}. Gérez-le ou résiliez-le dans votre compte de la boutique.',
    },
    expired: {
      title: 'Gratuite',
      detail:
        'Votre abonnement a pris fin le {{date}}. Vos lieux et vos structures sont conservés.',
    },
    unverified: {
      title: 'Pro est suspendu',
      detail:
        'La boutique n’a pas confirmé votre achat depuis {{days}} jours. Pro reviendra dès qu’elle sera joignable.',
    },
  },
}
