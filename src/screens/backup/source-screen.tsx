import { View } from 'react-native'

import { Loading } from '@src/components/kit/loading'
import { Notice } from '@src/components/kit/notice'
import { Page } from '@src/components/kit/page'
import { Row } from '@src/components/kit/row'

interface SourceScreenProps {
  busy: boolean
  error: string | null
  /** Absent where folders cannot be picked. */
  onFolder?: () => void
  onFile: () => void
  onOwnFolder: () => void
  onBack: () => void
}

export function SourceScreen(props: SourceScreenProps) {
  const { busy } = props
  return (
    <Page
      title="Restore"
      progress={{ step: 1, of: 3 }}
      intro="Choose where your backup is, then confirm with the passkey that it was made with."
      onBack={props.onBack}
    >
      <View>
        {props.onFolder && (
          <Row
            icon="cloud"
            label="A drive folder"
            detail="Sign in to the drive in its own app first."
            disabled={busy}
            onPress={props.onFolder}
          />
        )}
        <Row
          icon="file"
          label="An archive file"
          detail="Its name ends in .backup."
          disabled={busy}
          onPress={props.onFile}
        />
        <Row
          last
          icon="smartphone"
          label="This device"
          detail="The app’s own folder."
          disabled={busy}
          onPress={props.onOwnFolder}
        />
      </View>
      <Notice tone="danger">{props.error}</Notice>
      {busy && <Loading label="Opening the backup" />}
    </Page>
  )
}
