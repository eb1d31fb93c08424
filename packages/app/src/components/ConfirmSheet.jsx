// Asks for confirmation before an action that cannot be undone.
import { Button } from './Button.jsx'
import { Sheet } from './Sheet.jsx'
import { SheetForm } from './SheetForm.jsx'

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
  ...props
}) {
  const handleConfirm = () => {
    onClose()
    onConfirm()
  }
  return (
    <Sheet onClose={onClose} {...props}>
      <SheetForm message={message}>
        <Button label={confirmLabel} variant="danger" onPress={handleConfirm} />
        <Button label={cancelLabel} variant="outline" onPress={onClose} />
      </SheetForm>
    </Sheet>
  )
}
