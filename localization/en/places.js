export default {
  title: 'Places',
  empty: 'Long-press the map to save a place.',
  toMap: 'Go to the map',
  atLimit: 'You have used the {{limit}} places of the free plan.',
  overLimit:
    'The free plan keeps your {{limit}} oldest places editable. You can still open and delete the others.',
  readOnly: 'Read-only',
  saved: 'Saved “{{name}}”',
  pin: 'Saved place: {{name}}',
  saveTitle: 'Save Place',
  editTitle: 'Edit place',
  findingAddress: 'Finding the address…',
  addressLater: 'You can save now. The address will be filled in later.',
  name: {
    label: 'Name',
    placeholder: 'Balcony, terrace, vegetable bed…',
    hint: '1–{{max}} characters',
    blank: 'Enter a name',
    tooLong: 'Use at most {{max}} characters',
  },
  closeness: {
    at: '{{name}}',
    near: 'Near {{name}}',
    far: 'Nearest town: {{name}}',
  },
}
