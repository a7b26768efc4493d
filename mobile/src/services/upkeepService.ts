import { sweepPhotos } from './photoService';
import { removeLeftoverFiles, removeUnsavedPhotos } from './platform/cacheFolders';
import { onForeground } from './platform/foreground';
import { syncReminders } from './reminderService';
import type { Services } from './services';
import { startSendingShares } from './shareService';

/** Each job derives its work from the data, so one that fails is made good by its next run. */
const quietly = (job: Promise<unknown>) => void job.catch(() => {});

/** Starts the work that no screen waits for, and returns how to stop it. */
export function startUpkeep(services: Services, { hasParkedForm }: { hasParkedForm: boolean }) {
  const onOpening = () => {
    quietly(syncReminders(services, { mayAsk: false }));
    startSendingShares(services);
  };
  const stops = [
    onForeground(onOpening),
    services.store.onWrite(() => quietly(syncReminders(services, { mayAsk: true }))),
  ];
  onOpening();
  quietly(sweepPhotos(services));
  quietly(removeLeftoverFiles());
  if (!hasParkedForm) quietly(removeUnsavedPhotos());
  return () => stops.forEach((stop) => stop());
}
