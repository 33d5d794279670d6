export default {
  title: 'Shadehour Pro',
  alsoIncluded: 'También incluye',
  included: 'Incluye',
  features: {
    otherDays: {
      name: 'Cualquier fecha',
      detail:
        'El plan gratuito muestra hoy. Pro muestra el invierno, el verano y todos los demás días.',
    },
    hoursOfSun: {
      name: 'Horas de sol',
      detail:
        'Ya has usado tu vista previa gratuita. Pro calcula las horas de sol tantas veces como quieras.',
    },
    annualSunlight: {
      name: 'Sol anual',
      detail: 'Mira un año entero de sol en cada calle, jardín y tejado.',
    },
    structures: {
      name: 'Cálculo de sombras',
      detail: 'Dibuja o borra un edificio y mira cómo cambian las sombras al instante.',
    },
    spotHeight: {
      name: 'Sol en cada planta',
      detail: 'Estudia una ventana o un balcón a su altura, no desde la calle.',
    },
    spotYear: {
      name: 'El año de un punto',
      detail: 'Mira cuándo recibe sol un punto, mes a mes y hora a hora.',
    },
    sunArc: {
      name: 'Arco solar',
      detail: 'Arrastra el sol por su arco para fijar la hora.',
    },
    morePlaces: {
      name: 'Lugares ilimitados',
      detail:
        'El plan gratuito guarda tres lugares. Con Pro guardas y editas todos los que quieras.',
    },
  },
  coverage:
    'Solo se incluyen edificios o árboles de estas zonas: {{areas}}. En otros sitios, añade gratis la tuya desde un archivo, o dibújala con Pro.',
  products: {
    month: { name: 'Mensual', terms: 'al mes', buy: 'Suscribirse por {{price}} al mes' },
    year: { name: 'Anual', terms: 'al año', buy: 'Suscribirse por {{price}} al año' },
    lifetime: { name: 'De por vida', terms: 'pago único', buy: 'Comprar por {{price}}' },
  },
  smallPrint:
    'La suscripción se renueva automáticamente al mismo precio, salvo que la canceles al menos 24 horas antes de que termine, en las suscripciones de tu cuenta. El mapa de hoy sigue siendo gratis.',
  restore: 'Restaurar compras',
  continue: 'Continuar',
  backToOffer: 'Volver a la oferta',
  waiting: 'Esperando a la tienda…',
  results: {
    success: { title: 'Pro está activado', detail: 'Gracias. Ya tienes todas las funciones.' },
    restored: { title: 'Compra restaurada', detail: 'Pro está activado en este dispositivo.' },
    cancel: { title: 'Compra cancelada', detail: 'No se te ha cobrado nada.' },
    pending: {
      title: 'Pendiente de aprobación',
      detail:
        'Pro se activará automáticamente cuando se apruebe el pago. No hace falta volver a comprar.',
    },
    error: {
      title: 'La compra ha fallado',
      detail: 'Sigues en el plan gratuito. Revisa tu método de pago y vuelve a intentarlo.',
    },
    nothingToRestore: {
      title: 'Nada que restaurar',
      detail: 'Esta cuenta no tiene compras activas. Comprueba que es la que usaste para pagar.',
    },
    unavailable: {
      title: 'Tienda no disponible',
      detail: 'No se puede conectar con la tienda. Revisa tu conexión o inténtalo más tarde.',
    },
  },
  plan: {
    heading: 'Plan',
    upgrade: 'Pasar a Pro',
    free: { title: 'Gratuito', detail: 'El mapa de hoy, la búsqueda y tres lugares guardados' },
    lifetime: { title: 'Pro, de por vida', detail: 'Todas las funciones, sin nada más que pagar' },
    subscription: {
      title: 'Pro, suscripción',
      detail: 'Pagada hasta el {{date}}. Gestiónala o cancélala en tu cuenta de la tienda.',
    },
    expired: {
      title: 'Gratuito',
      detail: 'Tu suscripción terminó el {{date}}. Tus lugares y estructuras se conservan.',
    },
    unverified: {
      title: 'Pro está en pausa',
      detail:
        'La tienda lleva {{days}} días sin confirmar tu compra. Pro volverá en cuanto haya conexión con ella.',
    },
  },
}
