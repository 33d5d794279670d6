// expo-file-system has no web support, so a browser keeps added areas in IndexedDB.

import { getDocumentAsync } from 'expo-document-picker'
import { del, get, keys, set } from 'idb-keyval'
import { createFilesIn } from './files.fake'

export const browserFiles = createFilesIn({ get, set, keys, delete: del })

export const browserFilePicker = {
  async pick() {
    const { assets } = await getDocumentAsync({ base64: false })
    if (!assets) return null
    const [{ name, size, file, uri }] = assets
    return {
      name,
      sizeBytes: size,
      readText: () => file.text(),
      release: () => URL.revokeObjectURL(uri),
    }
  },
}
