import { TEXT_LIMITS } from '@olive/core/text';
import { useTranslation } from 'react-i18next';

import { PlaceField } from '../components/cellar/PlaceField';
import { TakeAllButton } from '../components/cellar/TakeAllButton';
import { AmountRow } from '../components/forms/AmountRow';
import { DayField } from '../components/forms/DayField';
import { FormPage } from '../components/forms/FormPage';
import { SegmentedChoice } from '../components/forms/SegmentedChoice';
import { TextField } from '../components/forms/TextField';
import { HAND_OUT_KINDS, useHandOutForm } from '../hooks/cellar/useHandOutForm';
import type { ScreenProps } from '../hooks/routes';

export function HandOutFormScreen({ route }: ScreenProps<'HandOutForm'>) {
  const { t } = useTranslation();
  const form = useHandOutForm(route.params);
  const { outflow } = form;
  return (
    <FormPage testID="hand-out-form" title={t('cellar.handOut')} form={form}>
      <SegmentedChoice
        id="kind"
        label={t('cellar.type')}
        values={HAND_OUT_KINDS}
        labelOf={(kind) => t(`movementKinds.${kind}`)}
        selected={form.kind}
        onSelect={form.setKind}
      />
      <PlaceField
        id="from"
        label={t('cellar.from')}
        cellar={route.params.cellar}
        value={outflow.from}
        onChange={outflow.setFrom}
      />
      <AmountRow amounts={form.amounts} showMissing={form.submission.wasTried} />
      <TakeAllButton allCl={outflow.allCl} onPress={outflow.litres.follow} />
      <TextField
        id="recipient"
        label={t('cellar.recipient')}
        value={form.recipient}
        onChange={form.setRecipient}
        limit={TEXT_LIMITS.name}
      />
      <DayField {...outflow.day} />
    </FormPage>
  );
}
