/** A picker that gives the file last set with `choose({name, text, sizeBytes?})`, or null. */
export function createFakeFilePicker() {
  let chosen = null
  return {
    async pick() {
      if (!chosen) return null
      const { text = '', ...file } = chosen
      return { sizeBytes: text.length, readText: async () => text, release() {}, ...file }
    },
    choose(file) {
      chosen = file
    },
  }
}
