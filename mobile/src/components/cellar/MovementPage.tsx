import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MovementBasics } from '../../hooks/cellar/useMovementForm';
import type { Submission } from '../../hooks/useSubmission';
import { DeleteButton } from '../forms/DeleteButton';
import { FormPage } from '../forms/FormPage';
import { OutflowLeads } from './OutflowLeads';

interface MovementPageProps {
  title: string;
  testID: string;
  form: { basics: MovementBasics; submission: Submission; save(): void };
  children: ReactNode;
}

/** The form of any movement. One that exists can also be deleted here. */
export function MovementPage({ children, ...page }: MovementPageProps) {
  const { t } = useTranslation();
  const { basics, submission } = page.form;
  return (
    <FormPage {...page} remedy={<OutflowLeads error={submission.error} cellar={basics.cellar} />}>
      {children}
      {basics.movement && (
        <DeleteButton
          label={t('cellar.deleteMovement')}
          onPress={() => submission.finish(basics.confirmAndDelete)}
        />
      )}
    </FormPage>
  );
}
