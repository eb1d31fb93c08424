// The share form's fields. A failed test is shown below the last field that can have caused it.
import { parseSmbAddress } from '@pleat/core/roots/smb-address'
import { useRef } from 'react'
import { useController, useFormContext } from 'react-hook-form'
import { ScrollView, View } from 'react-native'
import { Banner } from '../../components/Banner.jsx'
import { Footnote } from '../../components/Footnote.jsx'
import { TextField } from '../../components/TextField.jsx'

/** The height of the two fields that stay visible above a failure. */
const FAILURE_SCROLL_MARGIN = 168

export function ShareFields({ failure, hasStoredPassword, onSubmit }) {
  const { setValue, setFocus, formState } = useFormContext()
  const scrollRef = useRef(null)

  const fillFromAddress = (text) => {
    for (const [name, value] of Object.entries(parseSmbAddress(text) ?? {})) {
      const fieldText = name === 'basePath' ? value.replace(/^\//, '') : String(value)
      setValue(name, fieldText, { shouldDirty: true, shouldValidate: formState.isSubmitted })
    }
  }

  const getFieldProps = (name, nextName) => ({
    name,
    hasFailed: failure?.fields.includes(name) ?? false,
    returnKeyType: nextName ? 'next' : 'go',
    onSubmitEditing: nextName ? () => setFocus(nextName) : onSubmit,
  })

  const failedField = failure && (failure.fields.at(-1) ?? 'displayName')
  const failureBanner = failure && (
    <View
      onLayout={({ nativeEvent }) =>
        scrollRef.current?.scrollTo({
          y: Math.max(0, nativeEvent.layout.y - FAILURE_SCROLL_MARGIN),
        })
      }
    >
      <Banner title={failure.title} message={failure.message} />
    </View>
  )

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-3 px-5 pt-2"
    >
      <View className="flex-row gap-3">
        <FormField
          {...getFieldProps('host', 'share')}
          label="Host"
          placeholder="nas.local or smb://…"
          inputMode="url"
          onTextComplete={fillFromAddress}
          className="flex-[3]"
        />
        <FormField
          {...getFieldProps('port', 'share')}
          label="Port"
          placeholder="445"
          inputMode="numeric"
          className="min-w-[88px] flex-1"
        />
      </View>
      {failedField === 'port' && failureBanner}
      <FormField
        {...getFieldProps('share', 'basePath')}
        label="Share"
        placeholder="Name of the shared folder"
      />
      {failedField === 'share' && failureBanner}
      <FormField
        {...getFieldProps('basePath', 'username')}
        label="Sub-path (optional)"
        placeholder="Folder inside the share"
      />
      {failedField === 'basePath' && failureBanner}
      <FormField
        {...getFieldProps('username', 'password')}
        label="Username"
        placeholder="Leave blank for guest access"
        autoComplete="username"
      />
      <FormField
        {...getFieldProps('password', 'displayName')}
        label="Password"
        placeholder={hasStoredPassword ? 'Leave blank to keep it' : undefined}
        autoComplete="current-password"
        isPassword
      />
      {failedField === 'password' && failureBanner}
      <FormField
        {...getFieldProps('displayName')}
        label="Display name"
        placeholder="Optional"
        autoCapitalize="words"
      />
      {failedField === 'displayName' && failureBanner}
      <View className="mt-auto pt-2">
        <Footnote>The password stays in this device’s secure storage.</Footnote>
      </View>
    </ScrollView>
  )
}

/** `onTextComplete` receives the text after a paste and on blur, but not while it is being typed. */
function FormField({ name, hasFailed, onTextComplete, ...props }) {
  const { field, fieldState } = useController({ name })
  const { ref, value, onChange, onBlur } = field

  const handleChangeText = (text) => {
    const isPaste = Math.abs(text.length - value.length) > 1
    onChange(text)
    if (isPaste) onTextComplete?.(text)
  }
  const handleBlur = () => {
    onBlur()
    onTextComplete?.(value)
  }

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={handleChangeText}
      onBlur={handleBlur}
      error={fieldState.error?.message}
      isInvalid={fieldState.invalid || hasFailed}
      submitBehavior="submit"
      {...props}
    />
  )
}
