import { useEffect, useEffectEvent, useState } from 'react'

import { Button } from '@src/components/kit/button'
import { TextField } from '@src/components/kit/text-field'
import { useAction } from '@src/hooks/use-action'
import { MAX_TYPED_LABEL } from '@src/lib/labels/labels'

interface LabelFieldProps {
  label: string
  /** Shown while the field is empty. */
  placeholder: string
  saved: string
  onSave: (text: string) => Promise<void>
}

/** Saves on Save, on Enter, and when the user leaves with text unsaved. */
export function LabelField({
  label,
  placeholder,
  saved,
  onSave,
}: LabelFieldProps) {
  const [typed, setTyped] = useState<string | null>(null)
  const isChanged = typed !== null && typed.trim() !== saved
  const save = useAction(() => isChanged && onSave(typed))

  const saveOnLeaving = useEffectEvent(save.run)
  useEffect(() => () => void saveOnLeaving(), [])

  return (
    <TextField
      label={label}
      placeholder={placeholder}
      value={typed ?? saved}
      onChangeText={setTyped}
      onSubmitEditing={() => save.run()}
      enterKeyHint="done"
      maxLength={Math.max(MAX_TYPED_LABEL, saved.length)}
      error={save.error ?? undefined}
      hint={typed !== null && !isChanged ? 'Saved' : undefined}
      right={
        isChanged && (
          <Button
            label="Save"
            variant="link"
            compact
            busy={save.busy}
            onPress={save.run}
          />
        )
      }
    />
  )
}
