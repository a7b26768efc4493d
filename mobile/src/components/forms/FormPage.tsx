import type { ReactNode } from 'react';

import { useAppNavigation } from '../../hooks/routes';
import type { Submission } from '../../hooks/useSubmission';
import { ScrollPage } from '../layout/ScrollPage';
import { FormFooter } from './FormFooter';

interface FormPageProps {
  title: string;
  form: { submission: Submission; save(): void };
  remedy?: ReactNode;
  children: ReactNode;
  testID: string;
}

export function FormPage({ form, remedy, ...page }: FormPageProps) {
  const navigation = useAppNavigation();
  const footer = <FormFooter submission={form.submission} onSave={form.save} remedy={remedy} />;
  return (
    <ScrollPage
      {...page}
      onBack={navigation.goBack}
      footer={footer}
      isLocked={form.submission.busy}
    />
  );
}
