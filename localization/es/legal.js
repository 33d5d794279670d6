export default {
  terms: {
    title: 'Condiciones de uso',
    link: 'Condiciones',
    passages: [
      {
        title: 'Uso de Shadehour',
        text: 'Puedes usar Shadehour en tus dispositivos, con fines personales o profesionales. El mapa de hoy, la búsqueda y tres lugares guardados son gratuitos.',
      },
      {
        title: 'Las cifras son estimaciones',
        text: 'Las sombras proceden de datos cartográficos abiertos, en los que la mayoría de las alturas son estimadas y faltan algunos edificios y árboles. No se modelan el relieve, las nubes ni el tiempo, y el índice UV es un valor con cielo despejado, no un consejo de salud. Compruébalo en el lugar antes de comprar, alquilar o construir.',
      },
      {
        title: 'Suscripción',
        text: 'App Store o Google Play cobran el precio indicado al confirmar. La suscripción se renueva automáticamente por el mismo periodo, salvo que la canceles al menos 24 horas antes de que termine, en las suscripciones de tu cuenta. Eliminar la aplicación no la cancela.',
      },
      {
        title: 'Compra de por vida y reembolsos',
        text: 'La compra de por vida se paga una vez y nunca se renueva. Cualquier compra puede restaurarse en un dispositivo con la misma cuenta de la tienda. Los reembolsos los gestiona la tienda, según sus propias normas.',
      },
      {
        title: 'Cuando Pro termina',
        text: 'No se elimina nada. Tus estructuras dejan de afectar a las sombras, y los lugares posteriores a los tres primeros se pueden abrir y eliminar, pero no renombrar. Pro también se pausa cuando la tienda lleva 7 días sin confirmarlo, y vuelve en cuanto lo hace.',
      },
      {
        title: 'Responsabilidad',
        text: 'La aplicación se ofrece tal cual. En la medida en que lo permita la ley, no respondemos de las decisiones basadas en sus cifras. Tus derechos como consumidor no se ven afectados.',
      },
      {
        title: 'Mapa y datos',
        text: 'El mapa lo proporciona Google según los términos del servicio adicionales de Google Maps (maps.google.com/help/terms_maps). Las fuentes de los edificios, árboles y lugares se citan en Ajustes.',
      },
    ],
  },
  privacy: {
    title: 'Política de privacidad',
    link: 'Privacidad',
    passages: [
      {
        title: 'Sin cuenta ni seguimiento',
        text: 'Shadehour no tiene registro ni publicidad, y tampoco analítica ni servidor propios. La aplicación no nos envía nada sobre ti.',
      },
      {
        title: 'Lo que se queda en tu dispositivo',
        text: 'Tus lugares, estructuras, zonas añadidas, ajustes y última vista se guardan en tu dispositivo, y en sus copias de seguridad si las haces. Las búsquedas y los cálculos también se hacen en él. Al eliminar la aplicación se eliminan estos datos.',
      },
      {
        title: 'Tu ubicación',
        text: 'Con tu permiso, la aplicación lee tu ubicación para centrar el mapa, y solo mientras está abierta. Puedes retirar el permiso en los ajustes del dispositivo, y todo lo demás sigue funcionando.',
      },
      {
        title: 'El mapa',
        text: 'Las imágenes del mapa proceden de Google, que recibe la zona que ves, tu dirección IP y datos de tu dispositivo según su propia política de privacidad (policies.google.com/privacy). No recibe tus búsquedas, los nombres de tus lugares ni tus dibujos.',
      },
      {
        title: 'Compras',
        text: 'Apple o Google gestionan el pago. La aplicación solo sabe qué plan tienes y cuándo termina, nunca tu nombre ni tu tarjeta.',
      },
    ],
  },
}
