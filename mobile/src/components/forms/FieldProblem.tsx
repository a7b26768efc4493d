import { useEffect } from 'react';

import { announce } from '../../services/platform/screenReader';
import { AppText } from '../ui/AppText';

interface FieldProblemProps {
  id: string;
  message: string;
}

export function FieldProblem({ id, message }: FieldProblemProps) {
  useEffect(() => announce(message), [message]);
  return (
    <AppText testID={`problem-${id}`} variant="label" tone="error">
      {message}
    </AppText>
  );
}
