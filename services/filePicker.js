import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'

export const filePicker = {
  /**
   * Opens the system's document picker, for files of any type: phones know none for `.osm`.
   * @returns a promise of `{name, sizeBytes, readText(), release()}`, or of null if none is chosen
   */
  async pick() {
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true })
    if (!assets) return null
    const [{ name, uri }] = assets
    const copy = new File(uri)
    return {
      name,
      sizeBytes: copy.size,
      readText: () => copy.text(),
      release() {
        if (copy.exists) copy.delete()
      },
    }
  },
}
