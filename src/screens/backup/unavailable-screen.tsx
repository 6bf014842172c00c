import { EmptyState } from '@src/components/kit/empty-state'
import { Loading } from '@src/components/kit/loading'
import { Page } from '@src/components/kit/page'

interface UnavailableScreenProps {
  title: string
  isChecking: boolean
  onBack: () => void
}

export function UnavailableScreen(props: UnavailableScreenProps) {
  return (
    <Page title={props.title} onBack={props.onBack}>
      {props.isChecking ? (
        <Loading />
      ) : (
        <EmptyState
          icon="cloud-off"
          title="Backup is unavailable"
          message="It needs passkeys that can derive a key (PRF), which this device or this build of the app lacks. Use your recovery phrase and a label file instead."
        />
      )}
    </Page>
  )
}
