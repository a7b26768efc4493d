import { exactOilKg, litresOf, takeHomeKg, type MillingEntry } from '../calculator';
import type { Day } from '../calendar';
import { movementOf, toCentilitres, type Movement } from '../cellar';
import type { Sharing } from './sharing';

export interface Milling extends MillingEntry, Sharing {
  id: string;
  date: Day;
  millName: string;
  notes: string;
  currency: string;
  /** A file name, never a path: a phone moves the app's folder between versions. */
  photoName: string | null;
  containerId: string | null;
  /** ISO 8601 instants. */
  createdAt: string;
  updatedAt: string;
}

export const oilKgOf = ({ oilAmount, oilUnit }: Pick<MillingEntry, 'oilAmount' | 'oilUnit'>) =>
  exactOilKg(oilAmount, oilUnit);

/** The cellar receives the oil taken home, rounded here once to the centilitre. */
export const inflowOf = (milling: Milling, movementId: string): Movement =>
  movementOf({
    id: movementId,
    kind: 'milling',
    date: milling.date,
    toContainerId: milling.containerId,
    amountCl: toCentilitres(litresOf(takeHomeKg(oilKgOf(milling), milling.millSharePercent), 2)),
    millingId: milling.id,
  });
