import { createContext, use, useCallback, useState } from 'react';

import { Button } from './Button';
import { Dialog } from './Dialog';

const ConfirmContext = createContext(null);

/**
 * Returns confirm({ title, message, confirmLabel, cancelLabel, isDestructive }), which resolves to
 * true when the parent confirms.
 */
export function useConfirm() {
  return use(ConfirmContext);
}

export function ConfirmProvider({ children }) {
  const [request, setRequest] = useState(null);
  const confirm = useCallback(
    (options) => new Promise((resolve) => setRequest({ ...options, resolve })),
    [],
  );

  function finishRequest(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Dialog
          title={request.title}
          message={request.message}
          onClose={() => finishRequest(false)}
        >
          <Button
            label={request.confirmLabel}
            variant={request.isDestructive ? 'danger' : 'primary'}
            onPress={() => finishRequest(true)}
          />
          <Button
            label={request.cancelLabel ?? 'Cancel'}
            variant="secondary"
            onPress={() => finishRequest(false)}
          />
        </Dialog>
      )}
    </ConfirmContext>
  );
}
