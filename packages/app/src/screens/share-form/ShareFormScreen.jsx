// Adds an SMB share, or edits the root in `route.params.rootId`. A passing test saves it.
import { zodResolver } from '@hookform/resolvers/zod'
import { DEFAULT_SMB_PORT, smbFieldsSchema } from '@pleat/core/roots/smb-fields'
import { usePreventRemove } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { FormProvider, useForm } from 'react-hook-form'
import { Keyboard } from 'react-native'
import { ConfirmSheet } from '../../components/ConfirmSheet.jsx'
import { FormScreen } from '../../components/FormScreen.jsx'
import { useLibrary } from '../../hooks/platform.js'
import { useRoot } from '../../hooks/queries.js'
import { describeConnectionFailure } from '../../roots/connection-failures.js'
import { showErrorToast } from '../../toast.js'
import { ShareFields } from './ShareFields.jsx'

const getDefaultValues = (root) => ({
  host: root?.host ?? '',
  port: String(root?.port ?? DEFAULT_SMB_PORT),
  share: root?.share ?? '',
  basePath: root?.basePath.slice(1) ?? '',
  username: root?.username ?? '',
  password: '',
  displayName: root?.displayName ?? '',
})

export function ShareFormScreen({ navigation, route }) {
  const library = useLibrary()
  const root = useRoot(route.params?.rootId)
  const [pendingBackAction, setPendingBackAction] = useState(null)
  const form = useForm({
    defaultValues: getDefaultValues(root),
    resolver: zodResolver(smbFieldsSchema, undefined, { raw: true }),
  })

  const {
    mutate: saveShare,
    error,
    isPending,
    isSuccess,
  } = useMutation({
    mutationFn: (values) =>
      root
        ? library.updateRoot(root.id, { ...values, password: values.password || undefined })
        : library.addRoot({ kind: 'smb', ...values }),
  })

  usePreventRemove(form.formState.isDirty && !isSuccess, ({ data }) => {
    Keyboard.dismiss()
    setPendingBackAction(data.action)
  })

  // An effect, because `usePreventRemove` must be disabled before the screen can close.
  useEffect(() => {
    if (isSuccess) navigation.goBack()
  }, [isSuccess, navigation])

  const discardChanges = () => {
    library.cancelRootTests().catch(showErrorToast)
    navigation.dispatch(pendingBackAction)
  }

  const submitForm = form.handleSubmit((values) => {
    Keyboard.dismiss()
    if (!isPending) saveShare(values)
  })

  return (
    <FormScreen
      title={root ? 'Edit SMB share' : 'Add SMB share'}
      submitAction={{ label: 'Test', isBusy: isPending, onPress: submitForm }}
    >
      <FormProvider {...form}>
        <ShareFields
          failure={error && describeConnectionFailure(error)}
          hasStoredPassword={Boolean(root?.username)}
          onSubmit={submitForm}
        />
      </FormProvider>
      <ConfirmSheet
        isVisible={pendingBackAction !== null}
        title="Discard changes?"
        message="What you typed hasn’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={discardChanges}
        onClose={() => setPendingBackAction(null)}
      />
    </FormScreen>
  )
}
