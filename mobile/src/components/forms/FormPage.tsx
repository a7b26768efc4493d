import type { ReactNode } from 'react';

import type { Submission } from '../../hooks/useSubmission';
import { useAppNavigation } from '../../hooks/routes';
import { ScrollPage } from '../layout/ScrollPage';
import { FormFooter } from './FormFooter';

interface FormPageProps {
  title: string;
  form: { submission: Submission; save(): void };
  children: ReactNode;
  testID: string;
}

export function FormPage({ form, ...page }: FormPageProps) {
  const navigation = useAppNavigation();
  const footer = <FormFooter submission={form.submission} onSave={form.save} />;
  return <ScrollPage {...page} onBack={navigation.goBack} footer={footer} />;
}
