import { useState, type ReactNode } from 'react'
import { Platform, View, type TextInputProps } from 'react-native'

import { FieldFrame, type FieldFrameProps } from './field-frame'
import { FieldInput } from './field-input'
import { Icon, type IconName } from './icon'
import { useColors, useKit } from './kit-context'
import { Text } from './text'

const VERBATIM: TextInputProps = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
}

const SECRET: TextInputProps = {
  ...VERBATIM,
  importantForAutofill: 'no',
  textContentType: 'none',
}

export interface TextFieldProps extends TextInputProps, FieldFrameProps {
  icon?: IconName
  /** A unit as text, or a compact Button or an IconButton. */
  right?: ReactNode
  /** No capitals or corrections, for addresses and keys. */
  verbatim?: boolean
  /** Also keeps the text from autofill and the keyboard's dictionary. */
  secret?: boolean
}

export function TextField({
  label,
  hideLabel,
  error,
  hint,
  icon,
  right,
  verbatim,
  secret,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const colors = useColors()
  const { scheme } = useKit()
  const [focused, setFocused] = useState(false)
  // Android keyboards learn from every field that is not a password.
  const asPassword =
    secret && Platform.OS === 'android' && !props.secureTextEntry

  return (
    <FieldFrame {...{ label, hideLabel, error, hint, focused }}>
      {icon && (
        <View className="pl-3">
          <Icon name={icon} size={18} tone="muted" />
        </View>
      )}
      <FieldInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.muted}
        keyboardAppearance={scheme}
        keyboardType={asPassword ? 'visible-password' : undefined}
        maxFontSizeMultiplier={2}
        {...(verbatim && VERBATIM)}
        {...(secret && SECRET)}
        {...props}
        onFocus={event => {
          setFocused(true)
          onFocus?.(event)
        }}
        onBlur={event => {
          setFocused(false)
          onBlur?.(event)
        }}
        style={[
          {
            flex: 1,
            minWidth: 0,
            minHeight: props.multiline ? 96 : 46,
            paddingHorizontal: 12,
            paddingVertical: 11,
            color: colors.ink,
            fontFamily: 'Inter_400Regular',
            fontSize: 16,
            textAlignVertical: props.multiline ? 'top' : 'center',
          },
          props.style,
        ]}
      />
      {typeof right === 'string' ? (
        <Text tone="muted" className="pr-3">
          {right}
        </Text>
      ) : (
        right
      )}
    </FieldFrame>
  )
}
