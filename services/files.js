import { Directory, File, Paths } from 'expo-file-system'

const fileAt = (path) => new File(Paths.document, path)
const folderAt = (path) => new Directory(Paths.document, path)

/** Text files in the app's own documents folder. Paths are relative to it. */
export const files = {
  /** The names in a folder, or none if it doesn't exist. */
  async listFolder(path) {
    const folder = folderAt(path)
    return folder.exists ? folder.list().map(({ name }) => name) : []
  },

  /** A file's text, or null if it doesn't exist. */
  async readText(path) {
    const file = fileAt(path)
    return file.exists ? file.text() : null
  },

  async writeText(path, text) {
    const file = fileAt(path)
    file.parentDirectory.create({ intermediates: true, idempotent: true })
    file.write(text)
  },

  /** Moves a folder into another in one step, which Expo's `rename` can't do before Android 8. */
  async moveFolder(path, newParentPath) {
    const newParent = folderAt(newParentPath)
    newParent.create({ intermediates: true, idempotent: true })
    await folderAt(path).move(newParent)
  },

  async removeFolder(path) {
    const folder = folderAt(path)
    if (folder.exists) folder.delete()
  },
}
