import { useTranslation } from 'react-i18next';

import { PlaceField } from '../components/cellar/PlaceField';
import { TakeAllButton } from '../components/cellar/TakeAllButton';
import { AmountRow } from '../components/forms/AmountRow';
import { DayField } from '../components/forms/DayField';
import { FieldProblem } from '../components/forms/FieldProblem';
import { FormPage } from '../components/forms/FormPage';
import { SwitchRow } from '../components/lists/SwitchRow';
import { Panel } from '../components/ui/Panel';
import { useTransferForm } from '../hooks/cellar/useTransferForm';
import type { ScreenProps } from '../hooks/routes';

export function TransferFormScreen({ route }: ScreenProps<'TransferForm'>) {
  const { t } = useTranslation();
  const { cellar } = route.params;
  const form = useTransferForm(route.params);
  const { outflow } = form;
  return (
    <FormPage testID="transfer-form" title={t('cellar.transfer')} form={form}>
      <PlaceField
        id="from"
        label={t('cellar.from')}
        cellar={cellar}
        value={outflow.from}
        onChange={outflow.setFrom}
      />
      <PlaceField
        id="to"
        label={t('cellar.to')}
        cellar={cellar}
        value={form.to}
        onChange={form.setTo}
      />
      {form.isSamePlace && <FieldProblem id="to" message={t('cellar.samePlace')} />}
      <AmountRow amounts={[outflow.litres, form.sediment]} showMissing={form.submission.wasTried} />
      <TakeAllButton allCl={outflow.allCl} onPress={outflow.litres.follow} />
      <DayField {...outflow.day} />
      <Panel flush>
        <SwitchRow
          testID="isRacking"
          title={t('cellar.countsAsRacking')}
          detail={t('cellar.countsAsRackingHint')}
          isOn={form.isRacking}
          onChange={form.setRacking}
        />
      </Panel>
    </FormPage>
  );
}
