import { TEXT_LIMITS } from '@olive/core/text';
import { useTranslation } from 'react-i18next';

import { CalculationPage } from '../components/calculator/CalculationPage';
import { MillField } from '../components/diary/MillField';
import { PlaceField } from '../components/cellar/PlaceField';
import { ReceiptField } from '../components/diary/ReceiptField';
import { ShareField } from '../components/area/ShareField';
import { DayField } from '../components/forms/DayField';
import { FormFooter } from '../components/forms/FormFooter';
import { TextField } from '../components/forms/TextField';
import { ActionButton } from '../components/ui/ActionButton';
import { useMillingForm } from '../hooks/diary/useMillingForm';
import { useAppNavigation, type ScreenProps } from '../hooks/routes';

export function MillingFormScreen({ route }: ScreenProps<'MillingForm'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { form, set, today, calculation, receipt, sharing, cellar, submission, doesNotFit, save } =
    useMillingForm(route.params);

  const remedy = doesNotFit && (
    <ActionButton
      look="outlined"
      testID="use-unassigned"
      label={t('diary.leaveUnassigned')}
      onPress={() => set({ containerId: null })}
    />
  );
  return (
    <CalculationPage
      testID="milling-form"
      title={t(form.origin === 'edit' ? 'diary.editMilling' : 'diary.newMilling')}
      onBack={navigation.goBack}
      calculation={calculation}
      showMissing={submission.wasTried}
      footer={<FormFooter submission={submission} onSave={save} remedy={remedy} />}
    >
      <DayField value={form.date} today={today} onChange={(date) => set({ date })} />
      <MillField value={form.millName} onChange={(millName) => set({ millName })} />
      {cellar && (
        <PlaceField
          id="destination"
          label={t('diary.destination')}
          cellar={cellar}
          value={form.containerId}
          onChange={(containerId) => set({ containerId })}
        />
      )}
      <ReceiptField picker={receipt} />
      <TextField
        multiline
        id="notes"
        label={t('diary.notes')}
        value={form.notes}
        limit={TEXT_LIMITS.notes}
        onChange={(notes) => set({ notes })}
      />
      <ShareField choice={sharing} />
    </CalculationPage>
  );
}
