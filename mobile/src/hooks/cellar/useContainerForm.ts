import {
  DEFAULT_RACK_INTERVAL_DAYS,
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
import { deleteContainer, saveContainer } from '../../services/containerService';
import { useAmount } from '../useAmount';
import { useLitres } from './useLitres';
import { useSubmission } from '../useSubmission';

export function useContainerForm(existing: StockedContainer | undefined) {
  const { t } = useTranslation();
  const services = useServices();
  const { confirm } = usePrompts();
  const [name, setName] = useState(existing?.name ?? '');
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
    initial: (existing ? existing.rackIntervalDays : DEFAULT_RACK_INTERVAL_DAYS)?.toString(),
  });

  const hasName = tidied(name) !== '';
  const submission = useSubmission({
    values: [name, type, capacity.typed, interval.typed],
    isValid: hasName && !isTooLong(name, TEXT_LIMITS.name) && capacity.isValid && interval.isValid,
  });

  const store = () =>
    saveContainer(services, {
      id: existing?.id ?? services.newId(),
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
    isNameMissing: submission.wasTried && !hasName,
    type,
    setType,
    amounts: [capacity, interval],
    submission,
    save: () => submission.save(store),
    remove: existing && (() => submission.finish(() => confirmAndDelete(existing))),
  };
}
