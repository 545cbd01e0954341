import {useState} from 'react';
import AppButton from './AppButton.jsx';

/** An AppButton that shows `renderDialog(onClose)` once it is pressed. */
export default function DialogButton({renderDialog, ...buttonProps}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <AppButton {...buttonProps} onPress={() => setIsOpen(true)} />
      {isOpen && renderDialog(() => setIsOpen(false))}
    </>
  );
}
