export default {
  notSaved: {
    places: 'The change to your places wasn’t saved',
    structures: 'The change to your structures wasn’t saved',
    viewState: 'The map view wasn’t saved',
    entitlement: 'Your purchase status wasn’t saved',
    settings: 'Your settings weren’t saved',
  },
  notRead: {
    places: 'Some saved places couldn’t be read',
    structures: 'Some structures couldn’t be read',
    viewState: 'The last map view couldn’t be read',
    entitlement: 'Your purchase status couldn’t be read',
    settings: 'Some settings couldn’t be read',
  },
  reason: {
    writeFailed: 'The phone’s storage may be full. Free some space and try again.',
    tooLarge: 'The list is full. Delete some entries and try again.',
    unreadable: 'Storage isn’t answering. Nothing was deleted: restart Shadehour to try again.',
    newerFormat:
      'A newer Shadehour saved this data. It is left as it is: update the app to use it.',
    damaged: 'The data is damaged. What is readable is shown, and the original stays on the phone.',
  },
}
