/** Android can end the app while the camera is open. A snapshot lets the form continue after that. */
import { router, type Href } from 'expo-router';
import { useEffect, useMemo } from 'react';

import { useServices } from '@/services/ServicesContext';
import { useSession } from '@/session/stores';

interface FormSnapshot {
  draftKey: string;
  values: unknown;
  /** The screen that has the form. Null once the app has returned to it. */
  href: Href | null;
}

interface FormSnapshotStorage {
  readSnapshot(): FormSnapshot | null;
  writeSnapshot(snapshot: FormSnapshot): void;
  removeSnapshot(): void;
}

export function useFormSnapshotStorage(): FormSnapshotStorage {
  const { keyValueStorage } = useServices();
  const key = `form-snapshot:${useSession().user.id}`;

  return useMemo(
    () => ({
      readSnapshot: () => JSON.parse(keyValueStorage.getItem(key) ?? 'null'),
      writeSnapshot: (snapshot) => keyValueStorage.setItem(key, JSON.stringify(snapshot)),
      removeSnapshot: () => keyValueStorage.removeItem(key),
    }),
    [key, keyValueStorage],
  );
}

/** Opens the screen whose form was waiting for a photo when the app last ended. */
export function useReturnToInterruptedForm(): void {
  const { readSnapshot, writeSnapshot } = useFormSnapshotStorage();

  useEffect(() => {
    const snapshot = readSnapshot();
    if (snapshot?.href) {
      writeSnapshot({ ...snapshot, href: null });
      router.navigate(snapshot.href);
    }
  }, [readSnapshot, writeSnapshot]);
}
