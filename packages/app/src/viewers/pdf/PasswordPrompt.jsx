// Asks for an encrypted PDF's password, which is never stored.
import { useState } from 'react'
import { View } from 'react-native'
import { Button } from '../../components/Button.jsx'
import { Sheet } from '../../components/Sheet.jsx'
import { Text } from '../../components/Text.jsx'
import { TextField } from '../../components/TextField.jsx'

/** `request` is the PDF view's latest 'password' event. Each request accepts one submission. */
export function PasswordPrompt({ request, onSubmit, onCancel }) {
  const [password, setPassword] = useState('')
  const [submission, setSubmission] = useState(null)
  const isChecking = submission?.request === request
  const isIncorrect = request.isIncorrect && !isChecking && submission?.password === password

  const handleSubmit = () => {
    if (isChecking || password === '') return
    setSubmission({ request, password })
    onSubmit(password)
  }

  return (
    <Sheet title="This PDF is locked" onClose={onCancel}>
      <View className="gap-4 px-5 pb-3">
        <Text variant="label" weight="regular" color="soft">
          Enter its password to read it. Pleat doesn’t save the password.
        </Text>
        <TextField
          label="Password"
          isPassword
          autoFocus
          enterKeyHint="go"
          submitBehavior="submit"
          value={password}
          error={isIncorrect ? 'That password is wrong. Try again.' : undefined}
          onChangeText={setPassword}
          onSubmitEditing={handleSubmit}
        />
        <Button
          label="Unlock"
          isBusy={isChecking}
          isDisabled={password === ''}
          onPress={handleSubmit}
        />
      </View>
    </Sheet>
  )
}
