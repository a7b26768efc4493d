import { dayOf, type Day } from '@olive/core/calendar';
import {
  isNameAmong,
  NO_MARKS,
  obstacleToArchiving,
  obstacleToResizing,
  refuse,
  withLastMark,
  withNewMark,
  type Container,
  type StockedContainer,
} from '@olive/core/cellar';
import { tidied } from '@olive/core/text';

import { unassignedNames } from '../i18n/catalogues';
import { changeRecords } from './changeRecords';
import { insertContainers, selectContainers, updateContainer } from './database/containerRows';
import type { Services } from './services';

type ContainerDetails = Omit<Container, 'addedOn' | 'archived' | 'earlierMarks'>;

/** A container may keep the name that it has, even one that release 1.0 let it share. */
export function isNameTaken(name: string, id: string, containers: StockedContainer[]) {
  if (containers.some((container) => container.id === id && container.name === name)) return false;
  const others = containers.filter((container) => container.id !== id && !container.archived);
  return isNameAmong(name, [...others.map((container) => container.name), ...unassignedNames()]);
}

export const saveContainer = (services: Services, { id, ...given }: ContainerDetails) =>
  changeRecords(services, async (tx) => {
    const details = { ...given, name: tidied(given.name) };
    const containers = await selectContainers(tx);
    if (isNameTaken(details.name, id, containers)) {
      refuse({ kind: 'nameTaken', place: { id, ...details, balanceCl: 0 }, byCl: 0 });
    }
    const before = containers.find((container) => container.id === id);
    if (!before)
      return insertContainers(tx, [
        { id, ...NO_MARKS, ...details, addedOn: dayOf(services.now()), archived: false },
      ]);
    refuse(obstacleToResizing(before, details.capacityCl));
    return updateContainer(tx, id, { ...details, ...withLastMark(before, details.markedRackedOn) });
  });

/** Archived rather than removed, so that history keeps its name. */
export const deleteContainer = (services: Services, id: string) =>
  changeRecords(services, async (tx) => {
    const container = (await selectContainers(tx)).find((each) => each.id === id);
    refuse(container && obstacleToArchiving(container));
    await updateContainer(tx, id, { archived: true });
  });

/** Adds a mark or, given no day, takes the last one back. */
export const setMarkedRacked = (services: Services, id: string, day: Day | null) =>
  changeRecords(services, async (tx) => {
    const marks = (await selectContainers(tx)).find((each) => each.id === id) ?? NO_MARKS;
    await updateContainer(tx, id, day ? withNewMark(marks, day) : withLastMark(marks, null));
  });
