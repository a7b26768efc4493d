import { use, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { ReportProblemContext } from '../../context/PageContext';
import { announce } from '../../services/platform/screenReader';
import { AppText } from '../ui/AppText';

interface FieldProblemProps {
  id: string;
  /** The field's, by which a refused Save names it. */
  label: string;
  message: string;
}

export function FieldProblem({ id, label, message }: FieldProblemProps) {
  const report = use(ReportProblemContext);
  const view = useRef<View>(null);
  useEffect(() => announce(message), [message]);
  useEffect(() => {
    const problem = { label, view };
    report((problems) => [...problems, problem]);
    return () => report((problems) => problems.filter((each) => each !== problem));
  }, [report, label]);

  return (
    <View ref={view} collapsable={false}>
      <AppText testID={`problem-${id}`} variant="label" tone="error">
        {message}
      </AppText>
    </View>
  );
}
