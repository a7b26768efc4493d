import { dayOf } from '@olive/core/calendar';
import { movementOf, type Centilitres, type Movement, type PlaceId } from '@olive/core/cellar';

import type { Services } from './createServices';
import { selectPlaces } from './database/containerRows';
import { selectMovement } from './database/movementRows';
import { replaceMovement } from './ledger';

/** A transfer, gift or sale. */
export const recordMovement = ({ store }: Services, movement: Movement) =>
  store.write((tx) => replaceMovement(tx, null, movement));

/** Records the difference between what the ledger says and what is really there. */
export const correctLevel = (
  { store, now, newId }: Services,
  place: PlaceId,
  levelCl: Centilitres,
) =>
  store.write(async (tx) => {
    const places = await selectPlaces(tx);
    const amountCl = levelCl - (places.find(({ id }) => id === place)?.balanceCl ?? 0);
    if (amountCl === 0) return;
    const date = dayOf(now());
    await replaceMovement(
      tx,
      null,
      movementOf({ id: newId(), kind: 'adjust', date, toContainerId: place, amountCl }),
    );
  });

/** A milling's inflow goes only with its milling. */
export const deleteMovement = ({ store }: Services, id: string) =>
  store.write(async (tx) => {
    const movement = await selectMovement(tx, 'id', id);
    if (movement?.kind !== 'milling') await replaceMovement(tx, movement, null);
  });
