import { format } from 'node:util'
import LIBRARY_NOTICES from '../../dev/libraryNotices.json'

const complaints = []

function note(...args) {
  const text = format(...args)
  if (!LIBRARY_NOTICES.some((notice) => text.includes(notice.text))) complaints.push(text)
}

/** The warnings and errors logged so far. A test that expects some takes them. */
export const takeConsoleComplaints = () => complaints.splice(0)

/** Makes any test fail that logs a warning or an error. */
export function requireCleanConsole() {
  beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation(note)
    jest.spyOn(console, 'error').mockImplementation(note)
  })
  afterEach(() => expect(takeConsoleComplaints()).toEqual([]))
}
