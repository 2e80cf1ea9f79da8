import { useDevice } from '../../hooks/useDevice';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

export function CameraDeniedDialog({ onPickFromLibrary, onClose }) {
  const { links } = useDevice();

  function closeAndRun(action) {
    onClose();
    action();
  }

  return (
    <Dialog
      title="Hearthbook can’t use the camera"
      message="Allow the camera in your phone’s Settings, or choose a photo you already took."
      onClose={onClose}
    >
      <Button label="Choose from library" onPress={() => closeAndRun(onPickFromLibrary)} />
      <Button
        label="Open Settings"
        variant="secondary"
        onPress={() => closeAndRun(links.openSettings)}
      />
      <Button label="Not now" variant="plain" onPress={onClose} />
    </Dialog>
  );
}
