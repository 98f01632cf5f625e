import { useState } from 'react';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/overlay/Dialog';
import { useStores } from '@/hooks/useStores';
import { deleteAllData } from '@/stores/lifecycle';

export function DeleteAllDataButton() {
  const stores = useStores();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Delete all data"
        icon="trash-outline"
        variant="danger"
        className="grow"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title="Delete all data?"
          message="This removes every protocol, run, note, cell count and setting from this phone, and stops all timers. It can’t be undone."
          actions={[{ label: 'Delete everything', variant: 'danger', onPress: () => deleteAllData(stores) }]}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
