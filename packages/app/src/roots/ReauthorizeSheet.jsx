// Asks for a share's credentials again, or for a local directory whose grant was revoked.
import { useMutation } from '@tanstack/react-query'
import { useRef, useState } from 'react'
import { Banner } from '../components/Banner.jsx'
import { Button } from '../components/Button.jsx'
import { Sheet } from '../components/Sheet.jsx'
import { SheetForm } from '../components/SheetForm.jsx'
import { TextField } from '../components/TextField.jsx'
import { useLibrary } from '../hooks/platform.js'
import { describeConnectionFailure } from './connection-failures.js'
import { useDirectoryPicker } from './use-directory-picker.js'

export function ReauthorizeSheet({ root, isVisible, onClose }) {
  const isShare = root.kind === 'smb'
  const title = `${isShare ? 'Sign in to' : 'Allow access to'} ${root.displayName}`
  return (
    <Sheet title={title} isVisible={isVisible} onClose={onClose}>
      {isShare ? <SignInForm root={root} /> : <GrantForm root={root} />}
    </Sheet>
  )
}

function SignInForm({ root }) {
  const library = useLibrary()
  const passwordRef = useRef(null)
  const [username, setUsername] = useState(root.username ?? '')
  const [password, setPassword] = useState('')
  const { mutate, error, isPending } = useMutation({
    mutationFn: () => library.updateRoot(root.id, { username, password }),
  })
  const failure = error && describeConnectionFailure(error)
  const submitCredentials = () => {
    if (!isPending) mutate()
  }

  return (
    <SheetForm message={`${root.host} needs your username and password again.`}>
      <TextField
        label="Username"
        value={username}
        onChangeText={setUsername}
        isInvalid={failure?.fields.includes('username')}
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current.focus()}
      />
      <TextField
        ref={passwordRef}
        label="Password"
        isPassword
        value={password}
        onChangeText={setPassword}
        isInvalid={failure?.fields.includes('password')}
        autoComplete="current-password"
        autoFocus
        returnKeyType="go"
        onSubmitEditing={submitCredentials}
      />
      {failure && <Banner title={failure.title} message={failure.message} />}
      <Button label="Sign in" isBusy={isPending} onPress={submitCredentials} className="mt-1" />
    </SheetForm>
  )
}

function GrantForm({ root }) {
  const pickDirectory = useDirectoryPicker()
  return (
    <SheetForm message="Pleat is no longer allowed to read this folder. Choose it again to carry on. Your favorites, ratings and history are kept.">
      <Button label="Choose folder" icon="folder" onPress={() => pickDirectory(root.id)} />
    </SheetForm>
  )
}
