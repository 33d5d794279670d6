export default {
  terms: {
    title: 'Conditions d’utilisation',
    link: 'Conditions',
    passages: [
      {
        title: 'Utiliser Shadehour',
        text: 'Vous pouvez utiliser Shadehour sur vos appareils, à titre personnel ou professionnel. La carte du jour, la recherche et trois lieux enregistrés sont gratuits.',
      },
      {
        title: 'Les chiffres sont des estimations',
        text: 'Les ombres viennent de données cartographiques ouvertes, où la plupart des hauteurs sont estimées et où il manque des bâtiments et des arbres. Le relief, les nuages et la météo ne sont pas modélisés, et l’indice UV est une valeur par ciel clair, pas un conseil de santé. Vérifiez sur place avant d’acheter, de louer ou de construire.',
      },
      {
        title: 'Abonnement',
        text: 'L’App Store ou Google Play facture le prix affiché à la confirmation. L’abonnement se renouvelle automatiquement pour la même durée, sauf résiliation au moins 24 heures avant son terme, dans les abonnements de votre compte. Supprimer l’application ne le résilie pas.',
      },
      {
        title: 'Achat à vie et remboursements',
        text: 'L’achat à vie se paie une fois et ne se renouvelle jamais. Tout achat peut être restauré sur un appareil lié au même compte. Les remboursements relèvent de la boutique, selon ses propres règles.',
      },
      {
        title: 'Quand Pro prend fin',
        text: 'Rien n’est supprimé. Vos structures n’agissent plus sur les ombres, et les lieux au-delà des trois premiers peuvent être ouverts et supprimés, mais pas renommés. Pro est aussi suspendu quand la boutique ne l’a pas confirmé depuis 7 jours, et revient dès qu’elle le fait.',
      },
      {
        title: 'Responsabilité',
        text: 'L’application est fournie en l’état. Dans les limites de la loi, nous ne sommes pas responsables des décisions fondées sur ses chiffres. Vos droits de consommateur restent entiers.',
      },
      {
        title: 'Carte et données',
        text: 'La carte est fournie par Google selon les conditions d’utilisation supplémentaires de Google Maps (maps.google.com/help/terms_maps). Les sources des bâtiments, des arbres et des lieux sont citées dans les réglages.',
      },
    ],
  },
  privacy: {
    title: 'Confidentialité',
    link: 'Confidentialité',
    passages: [
      {
        title: 'Ni compte, ni suivi',
        text: 'Shadehour n’a ni inscription, ni publicité, ni mesure d’audience ou serveur qui lui soient propres. L’application ne nous transmet rien à votre sujet.',
      },
      {
        title: 'Ce qui reste sur votre appareil',
        text: 'Vos lieux, structures, zones ajoutées, réglages et votre dernière vue sont stockés sur votre appareil, et dans ses sauvegardes si vous en faites. Les recherches et les calculs s’y font aussi. Supprimer l’application supprime ces données.',
      },
      {
        title: 'Votre position',
        text: 'Avec votre autorisation, l’application lit votre position pour centrer la carte, et seulement quand elle est ouverte. Vous pouvez retirer l’autorisation dans les réglages de l’appareil, et tout le reste continue de fonctionner.',
      },
      {
        title: 'La carte',
        text: 'Les images de la carte viennent de Google, qui reçoit la zone affichée, votre adresse IP et des informations sur votre appareil selon ses propres règles de confidentialité (policies.google.com/privacy). Google ne reçoit ni vos recherches, ni le nom de vos lieux, ni vos dessins.',
      },
      {
        title: 'Achats',
        text: 'Apple ou Google gère le paiement. L’application ne connaît que votre formule et sa date de fin, jamais votre nom ni votre carte bancaire.',
      },
    ],
  },
}
