import { useTranslation } from 'react-i18next';

import { MovementDayField } from '../components/cellar/MovementDayField';
import { MovementPage } from '../components/cellar/MovementPage';
import { PlaceField } from '../components/cellar/PlaceField';
import { TakeAllButton } from '../components/cellar/TakeAllButton';
import { AmountRow } from '../components/forms/AmountRow';
import { FieldProblem } from '../components/forms/FieldProblem';
import { SwitchRow } from '../components/lists/SwitchRow';
import { Panel } from '../components/ui/Panel';
import { useTransferForm } from '../hooks/cellar/useTransferForm';
import type { ScreenProps } from '../hooks/routes';

export function TransferFormScreen({ route }: ScreenProps<'TransferForm'>) {
  const { t } = useTranslation();
  const form = useTransferForm(route.params);
  const { outflow, basics } = form;
  return (
    <MovementPage testID="transfer-form" title={t('cellar.transfer')} form={form}>
      <PlaceField
        id="from"
        label={t('cellar.from')}
        cellar={basics.cellar}
        day={basics.date}
        value={form.from}
        onChange={form.setFrom}
      />
      <PlaceField
        id="to"
        label={t('cellar.to')}
        cellar={basics.cellar}
        day={basics.date}
        value={form.to}
        onChange={form.setTo}
      />
      {form.isSamePlace && (
        <FieldProblem id="to" label={t('cellar.to')} message={t('cellar.samePlace')} />
      )}
      <AmountRow amounts={[outflow.litres, form.sediment]} showMissing={form.submission.wasTried} />
      <TakeAllButton {...outflow.all} />
      <MovementDayField basics={basics} />
      {form.offersRacking && (
        <Panel flush>
          <SwitchRow
            testID="isRacking"
            title={t('cellar.countsAsRacking')}
            detail={t('cellar.countsAsRackingHint')}
            isOn={form.isRacking}
            onChange={form.setRacking}
          />
        </Panel>
      )}
    </MovementPage>
  );
}
