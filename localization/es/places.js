export default {
  title: 'Lugares',
  empty: 'Mantén pulsado el mapa para guardar un lugar.',
  toMap: 'Ir al mapa',
  atLimit: 'Has usado los {{limit}} lugares del plan gratuito.',
  overLimit:
    'En el plan gratuito solo se pueden editar tus {{limit}} lugares más antiguos. Aún puedes abrir y eliminar los demás.',
  readOnly: 'Solo lectura',
  saved: 'Se guardó «{{name}}»',
  pin: 'Lugar guardado: {{name}}',
  saveTitle: 'Guardar lugar',
  editTitle: 'Editar lugar',
  findingAddress: 'Buscando la dirección…',
  addressLater: 'Puedes guardar ya. La dirección se añadirá más tarde.',
  name: {
    label: 'Nombre',
    placeholder: 'Balcón, terraza, huerto…',
    hint: 'De 1 a {{max}} caracteres',
    blank: 'Escribe un nombre',
    tooLong: 'Usa {{max}} caracteres como máximo',
  },
  closeness: {
    at: '{{name}}',
    near: 'Cerca de {{name}}',
    far: 'Población más cercana: {{name}}',
  },
}
