const { withAppDelegate } = require('expo/config-plugins')

const LAUNCH = '    let delegate = ReactNativeDelegate()'

// Keeps the "this device only" archives out of iCloud and computer backups. The
// whole of Documents, since a wipe deletes the backup folder and its flag with it.
const EXCLUSION = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var documentValues = URLResourceValues()
    documentValues.isExcludedFromBackup = true
    try? documents.setResourceValues(documentValues)
`

// Expo's fetch uses the shared cache, which would keep addresses on disk in the
// clear. A request's no-store header is no promise that it does not.
const NO_URL_CACHE = `    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)
`

module.exports = config =>
  withAppDelegate(config, mod => {
    const { contents } = mod.modResults
    if (contents.includes(EXCLUSION)) return mod
    if (!contents.includes(LAUNCH)) {
      throw new Error(`AppDelegate no longer has ${LAUNCH.trim()}`)
    }
    mod.modResults.contents = contents.replace(
      LAUNCH,
      `${EXCLUSION}${NO_URL_CACHE}\n${LAUNCH}`,
    )
    return mod
  })
