import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CalculationBody } from '../components/calculator/CalculationBody';
import { StrayTotals } from '../components/calculator/StrayTotals';
import { UnusualFeeNote } from '../components/calculator/UnusualFeeNote';
import { UnusualYieldNote } from '../components/calculator/UnusualYieldNote';
import { CalculationSummary } from '../components/diary/CalculationSummary';
import { FinishOffer } from '../components/diary/FinishOffer';
import { MillingDetailFields } from '../components/diary/MillingDetailFields';
import { MillingRemedies } from '../components/diary/MillingRemedies';
import { DeleteButton } from '../components/forms/DeleteButton';
import { FormFooter } from '../components/forms/FormFooter';
import { PageFrame } from '../components/layout/PageFrame';
import { PageScroller } from '../components/layout/ScrollPage';
import { useSettings } from '../context/SettingsContext';
import { useMillingForm } from '../hooks/diary/useMillingForm';
import { useAppNavigation, type ScreenProps } from '../hooks/routes';
import { provinceName } from '../i18n/provinceName';

const TITLES = {
  new: 'diary.newMilling',
  edit: 'diary.editMilling',
  waiting: 'diary.waiting',
} as const;

export function MillingFormScreen({ route }: ScreenProps<'MillingForm'>) {
  const { t } = useTranslation();
  const { language } = useSettings();
  const navigation = useAppNavigation();
  const state = useMillingForm(route.params);
  const {
    form: { origin, fromCalculator },
    calculation,
    submission,
    sharing,
    awaitsOil,
    finishable,
  } = state;

  const [isOpen, setOpen] = useState(!fromCalculator);
  // A summary cannot show what is wrong with a field.
  if (!isOpen && !calculation.entry && !awaitsOil) setOpen(true);

  const details = <MillingDetailFields state={state} />;
  const mayFinish = finishable.length > 0;
  const sharedUnder = calculation.entry && sharing.savedUnder;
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
          isPending={state.terms.isPending}
          saveLabel={t(
            awaitsOil ? 'diary.saveWaiting' : mayFinish ? 'diary.saveAsNew' : 'forms.save',
          )}
          offer={mayFinish && <FinishOffer loads={finishable} onFinish={state.finish} />}
          caption={
            sharedUnder
              ? t('diary.willShare', { province: provinceName(sharedUnder, language) })
              : undefined
          }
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
          startsAtOil={origin === 'waiting' && !fromCalculator}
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
