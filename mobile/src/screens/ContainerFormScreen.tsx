import { CONTAINER_TYPES } from '@olive/core/cellar';
import { TEXT_LIMITS } from '@olive/core/text';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '../components/forms/AmountRow';
import { DayField } from '../components/forms/DayField';
import { DeleteButton } from '../components/forms/DeleteButton';
import { FormPage } from '../components/forms/FormPage';
import { SegmentedChoice } from '../components/forms/SegmentedChoice';
import { TextField } from '../components/forms/TextField';
import { ActionButton } from '../components/ui/ActionButton';
import { AppText } from '../components/ui/AppText';
import { useContainerForm } from '../hooks/cellar/useContainerForm';
import type { ScreenProps } from '../hooks/routes';

export function ContainerFormScreen({ route }: ScreenProps<'ContainerForm'>) {
  const { t } = useTranslation();
  const form = useContainerForm(route.params);
  return (
    <FormPage
      testID="container-form"
      title={t(form.remove ? 'cellar.editContainer' : 'cellar.newContainer')}
      form={form}
    >
      <TextField
        id="name"
        label={t('cellar.name')}
        value={form.name}
        onChange={form.setName}
        limit={TEXT_LIMITS.name}
        problem={form.nameProblem}
      />
      <SegmentedChoice
        id="type"
        label={t('cellar.type')}
        values={CONTAINER_TYPES}
        labelOf={(type) => t(`containerTypes.${type}`)}
        selected={form.type}
        onSelect={form.setType}
      />
      <AmountRow amounts={form.amounts} showMissing={form.submission.wasTried} />
      <AppText variant="small" tone="soft">
        {t('cellar.rackEveryHint')}
      </AppText>
      {form.markedRackedOn !== null && (
        <>
          <DayField
            id="racked-on"
            label={t('cellar.markedRackedOn')}
            value={form.markedRackedOn}
            onChange={form.setMarkedRackedOn}
          />
          <ActionButton
            look="outlined"
            testID="not-racked"
            label={t('cellar.notRacked')}
            onPress={() => form.setMarkedRackedOn(null)}
          />
        </>
      )}
      {form.remove && <DeleteButton label={t('cellar.deleteContainer')} onPress={form.remove} />}
    </FormPage>
  );
}
