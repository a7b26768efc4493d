import { useTranslation } from 'react-i18next';

import { MovementDayField } from '../components/cellar/MovementDayField';
import { MovementPage } from '../components/cellar/MovementPage';
import { PlaceField } from '../components/cellar/PlaceField';
import { TakeAllButton } from '../components/cellar/TakeAllButton';
import { AmountRow } from '../components/forms/AmountRow';
import { NameField } from '../components/forms/NameField';
import { SegmentedChoice } from '../components/forms/SegmentedChoice';
import { FigureRow } from '../components/ui/FigureRow';
import { HAND_OUT_KINDS, useHandOutForm } from '../hooks/cellar/useHandOutForm';
import type { ScreenProps } from '../hooks/routes';

export function HandOutFormScreen({ route }: ScreenProps<'HandOutForm'>) {
  const { t } = useTranslation();
  const form = useHandOutForm(route.params);
  const { outflow, basics } = form;
  return (
    <MovementPage testID="hand-out-form" title={t('cellar.handOut')} form={form}>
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
        cellar={basics.cellar}
        day={basics.date}
        value={form.from}
        onChange={form.setFrom}
      />
      <AmountRow amounts={form.amounts} showMissing={form.submission.wasTried} />
      {form.total && (
        <FigureRow testID="sale-total" label={t('cellar.saleTotal')}>
          {form.total}
        </FigureRow>
      )}
      <TakeAllButton {...outflow.all} />
      <NameField
        id="recipient"
        label={t('cellar.recipient')}
        value={form.recipient}
        onChange={form.setRecipient}
        pastNames={form.pastRecipients}
        suggestionTestID="recipient-suggestion"
      />
      <MovementDayField basics={basics} />
    </MovementPage>
  );
}
