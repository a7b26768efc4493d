import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CalculationBody } from '../components/calculator/CalculationBody';
import { StrayTotals } from '../components/calculator/StrayTotals';
import { UnusualFeeNote } from '../components/calculator/UnusualFeeNote';
import { UnusualYieldNote } from '../components/calculator/UnusualYieldNote';
import { CalculationSummary } from '../components/diary/CalculationSummary';
import { MillingDetailFields } from '../components/diary/MillingDetailFields';
import { MillingRemedies } from '../components/diary/MillingRemedies';
import { DeleteButton } from '../components/forms/DeleteButton';
import { FormFooter } from '../components/forms/FormFooter';
import { PageFrame } from '../components/layout/PageFrame';
import { PageScroller } from '../components/layout/ScrollPage';
import { useMillingForm } from '../hooks/diary/useMillingForm';
import { useAppNavigation, type ScreenProps } from '../hooks/routes';

const TITLES = {
  new: 'diary.newMilling',
  edit: 'diary.editMilling',
  waiting: 'diary.waiting',
} as const;

export function MillingFormScreen({ route }: ScreenProps<'MillingForm'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const state = useMillingForm(route.params);
  const {
    form: { origin, fromCalculator },
    calculation,
    submission,
    awaitsOil,
  } = state;

  const [isOpen, setOpen] = useState(!fromCalculator);
  // A summary cannot show what is wrong with a field.
  if (!isOpen && !calculation.entry && !awaitsOil) setOpen(true);

  const details = <MillingDetailFields state={state} />;
  const deleteLoad = origin === 'waiting' && (
    <DeleteButton label={t('diary.deleteLoad')} onPress={state.deleteLoad} />
  );

  return (
    <PageFrame
      testID="milling-form"
      title={t(TITLES[origin])}
      onBack={navigation.goBack}
      isLocked={submission.busy}
      footer={
        <FormFooter
          submission={submission}
          onSave={state.save}
          saveLabel={awaitsOil ? t('diary.saveWaiting') : undefined}
          remedy={<MillingRemedies state={state} />}
        />
      }
    >
      {isOpen ? (
        <CalculationBody
          inForm
          calculation={calculation}
          showMissing={submission.wasTried}
          oilMayWait={origin !== 'edit'}
          startsAtOil={origin === 'waiting'}
        >
          {details}
          {deleteLoad}
        </CalculationBody>
      ) : (
        <PageScroller>
          <CalculationSummary calculation={calculation} onOpen={() => setOpen(true)} />
          <StrayTotals calculation={calculation} />
          <UnusualYieldNote calculation={calculation} />
          <UnusualFeeNote calculation={calculation} />
          {details}
        </PageScroller>
      )}
    </PageFrame>
  );
}
