import {
  defaultRackInterval,
  obstacleToArchiving,
  refuse,
  type StockedContainer,
} from '@olive/core/cellar';
import { UNIT_SIGNS } from '@olive/core/numbers';
import { isTooLong, TEXT_LIMITS, tidied } from '@olive/core/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePrompts } from '../../context/PromptContext';
import { useServices } from '../../context/ServicesContext';
import { deleteContainer, isNameTaken, saveContainer } from '../../services/containerService';
import type { RootRoutes } from '../routes';
import { useAmount } from '../useAmount';
import { useSubmission } from '../useSubmission';
import { useLitres } from './useLitres';

export function useContainerForm({ cellar, container: existing }: RootRoutes['ContainerForm']) {
  const { t } = useTranslation();
  const services = useServices();
  const { confirm } = usePrompts();
  const [name, setName] = useState(existing?.name ?? '');
  const [id] = useState(() => existing?.id ?? services.newId());
  const [markedRackedOn, setMarkedRackedOn] = useState(existing?.markedRackedOn ?? null);
  const [type, setType] = useState(existing?.type ?? 'drum');
  const capacity = useLitres({
    id: 'capacity',
    label: t('cellar.capacity'),
    initialCl: existing?.capacityCl,
  });
  const interval = useAmount({
    id: 'rackInterval',
    label: t('cellar.rackEvery'),
    kind: 'days',
    unit: t('cellar.days'),
    signs: UNIT_SIGNS.days,
    initial: existing?.rackIntervalDays?.toString(),
    startsFollowing: !existing,
    followed: defaultRackInterval(type)?.toString(),
  });

  const hasName = tidied(name) !== '';
  const isTaken = hasName && isNameTaken(tidied(name), id, cellar.containers);
  const submission = useSubmission({
    values: [name, type, capacity.typed, interval.typed, markedRackedOn],
    isValid:
      hasName &&
      !isTaken &&
      !isTooLong(name, TEXT_LIMITS.name) &&
      capacity.isValid &&
      interval.isValid,
    date: markedRackedOn,
  });

  const store = () =>
    saveContainer(services, {
      id,
      markedRackedOn,
      name,
      type,
      capacityCl: capacity.cl,
      rackIntervalDays: interval.value === null ? null : Number(interval.value),
    });

  async function confirmAndDelete(container: StockedContainer) {
    refuse(obstacleToArchiving(container));
    const isSure = await confirm({
      title: t('cellar.deleteContainerTitle', { name: container.name }),
      paragraphs: [t('cellar.deleteContainerMessage')],
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    return isSure && deleteContainer(services, container.id);
  }

  return {
    name,
    setName,
    nameProblem:
      submission.wasTried &&
      (isTaken ? t('obstacles.nameTaken') : !hasName && t('cellar.nameMissing')),
    markedRackedOn,
    setMarkedRackedOn,
    type,
    setType,
    amounts: [capacity, interval],
    submission,
    save: () => submission.save(store),
    remove: existing && (() => submission.finish(() => confirmAndDelete(existing))),
  };
}
