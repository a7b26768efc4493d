import { dayOf } from '@olive/core/calendar';
import {
  obstacleToArchiving,
  obstacleToResizing,
  refuse,
  type Container,
} from '@olive/core/cellar';
import { tidied } from '@olive/core/text';

import type { Services } from './createServices';
import {
  insertContainers,
  selectContainers,
  setArchived,
  updateContainer,
} from './database/containerRows';
import type { Database } from './database/tables';

type ContainerDetails = Pick<Container, 'id' | 'name' | 'type' | 'capacityCl' | 'rackIntervalDays'>;

const findContainer = async (db: Database, id: string) =>
  (await selectContainers(db)).find((container) => container.id === id);

export const saveContainer = ({ store, now }: Services, { id, ...given }: ContainerDetails) =>
  store.write(async (tx) => {
    const details = { ...given, name: tidied(given.name) };
    const before = await findContainer(tx, id);
    if (before) {
      refuse(obstacleToResizing(before, details.capacityCl));
      await updateContainer(tx, id, details);
    } else {
      const added = {
        id,
        ...details,
        addedOn: dayOf(now()),
        markedRackedOn: null,
        archived: false,
      };
      await insertContainers(tx, [added]);
    }
  });

/** Archived rather than removed, so that history keeps its name. */
export const deleteContainer = ({ store }: Services, id: string) =>
  store.write(async (tx) => {
    const container = await findContainer(tx, id);
    refuse(container && obstacleToArchiving(container));
    await setArchived(tx, [id], true);
  });

export const markRacked = ({ store, now }: Services, id: string) =>
  store.write((tx) => updateContainer(tx, id, { markedRackedOn: dayOf(now()) }));
