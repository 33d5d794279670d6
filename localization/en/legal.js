export default {
  terms: {
    title: 'Terms of use',
    link: 'Terms',
    passages: [
      {
        title: 'Using Shadehour',
        text: 'You may use Shadehour on your own devices, for personal or professional purposes. The live map for today, search and three saved places are free.',
      },
      {
        title: 'Figures are estimates',
        text: 'Shadows come from open map data, in which most heights are estimated and some buildings and trees are missing. Hills, clouds and weather are not modelled, and UV is a clear-sky value, not health advice. Check on site before you buy, rent or build.',
      },
      {
        title: 'Subscription',
        text: 'The App Store or Google Play charges the price shown when you confirm. The subscription renews automatically for the same period unless you cancel at least 24 hours before it ends, in your store account’s subscriptions. Deleting the app does not cancel it.',
      },
      {
        title: 'Lifetime purchase and refunds',
        text: 'The lifetime purchase is paid once and never renews. Either purchase can be restored on a device that uses the same store account. Refunds are handled by the store, under its own rules.',
      },
      {
        title: 'When Pro ends',
        text: 'Nothing is deleted. Your structures stop affecting shadows, and places beyond your first three can be opened and deleted but not renamed. Pro also pauses when the store has not confirmed it for 7 days, and returns as soon as it does.',
      },
      {
        title: 'Liability',
        text: 'The app is provided as is. As far as the law allows, we are not liable for decisions based on its figures. Your rights as a consumer are not affected.',
      },
      {
        title: 'Map and data',
        text: 'The map is supplied by Google under the Google Maps Additional Terms of Service (maps.google.com/help/terms_maps). The sources of the building, tree and place data are credited in Settings.',
      },
    ],
  },
  privacy: {
    title: 'Privacy policy',
    link: 'Privacy',
    passages: [
      {
        title: 'No account, no tracking',
        text: 'Shadehour has no sign-up, no advertising, and no analytics or server of its own. We receive nothing about you from the app.',
      },
      {
        title: 'What stays on your device',
        text: 'Your places, structures, added areas, settings and last view are stored on your device, and in its backups if you make them. Searches and calculations run on the device too. Deleting the app deletes this data.',
      },
      {
        title: 'Your location',
        text: 'With your permission, the app reads your position to centre the map, and only while it is open. You can withdraw the permission in your device’s settings, and everything else keeps working.',
      },
      {
        title: 'The map',
        text: 'Map images come from Google, which receives the area that you view, your IP address and details of your device under its own privacy policy (policies.google.com/privacy). It does not receive your searches, the names of your places or your drawings.',
      },
      {
        title: 'Purchases',
        text: 'Apple or Google handles payment. The app learns only which plan you have and when it ends, never your name or card.',
      },
    ],
  },
}
