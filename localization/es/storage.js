export default {
  notSaved: {
    places: 'No se guardó el cambio en tus lugares',
    structures: 'No se guardó el cambio en tus estructuras',
    viewState: 'No se guardó la vista del mapa',
    entitlement: 'No se guardó el estado de tus compras',
    settings: 'No se guardaron tus ajustes',
  },
  notRead: {
    places: 'No se pudieron leer algunos lugares guardados',
    structures: 'No se pudieron leer algunas estructuras',
    viewState: 'No se pudo leer la última vista del mapa',
    entitlement: 'No se pudo leer el estado de tus compras',
    settings: 'No se pudieron leer algunos ajustes',
  },
  reason: {
    writeFailed: 'Puede que el teléfono no tenga espacio. Libera un poco y vuelve a intentarlo.',
    tooLarge: 'La lista está llena. Elimina algunos elementos y vuelve a intentarlo.',
    unreadable: 'El almacenamiento no responde. No se ha eliminado nada: reinicia Shadehour.',
    newerFormat:
      'Estos datos son de una versión más reciente. Siguen intactos: actualiza la aplicación.',
    damaged: 'Los datos están dañados. Se muestra lo legible y el original sigue en el teléfono.',
  },
}
