import { render, screen } from '@testing-library/react-native'

import { backupRecord } from '@src/lib/backup/backup-settings'

import { BackupStatus } from './backup-status'

const show = (folderName, wallets = {}) => {
  const lastGood = { at: '2026-03-04T12:00:00.000Z', folderName, marks: [] }
  return render(
    <BackupStatus
      settings={{ ...backupRecord.empty, lastGood }}
      leftOut={[]}
      keysMissing={[]}
      {...wallets}
    />,
  )
}

test('only a picked folder is called backed up', async () => {
  await show('Drive')
  expect(screen.getByText(/^Backed up/)).toBeTruthy()
  await show(null)
  expect(screen.queryByText(/backed up/i)).toBeNull()
})

test('wallets that the last archive lacks are named', async () => {
  await show('Drive', {
    leftOut: [{ name: 'Cold' }],
    keysMissing: [{ name: 'Savings' }],
  })
  expect(screen.getByText('Cold')).toBeTruthy()
  expect(screen.getByText('Keys missing: Savings')).toBeTruthy()
})
