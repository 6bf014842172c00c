const { withAppDelegate } = require('expo/config-plugins')

const LAUNCH = '    let delegate = ReactNativeDelegate()'

// The whole of Documents, since a wipe deletes the backup folder and its flag with it.
const EXCLUSION = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var documentValues = URLResourceValues()
    documentValues.isExcludedFromBackup = true
    try? documents.setResourceValues(documentValues)
`

/** Keeps the "this device only" archives out of iCloud and computer backups. */
module.exports = config =>
  withAppDelegate(config, mod => {
    const { contents } = mod.modResults
    if (contents.includes(EXCLUSION)) return mod
    if (!contents.includes(LAUNCH)) {
      throw new Error(`AppDelegate no longer has ${LAUNCH.trim()}`)
    }
    mod.modResults.contents = contents.replace(
      LAUNCH,
      `${EXCLUSION}\n${LAUNCH}`,
    )
    return mod
  })
