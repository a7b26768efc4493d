import type { StockedContainer } from '@olive/core/cellar';
import { useTranslation } from 'react-i18next';

import { Notice } from '../ui/Notice';

interface RackingBannerProps {
  due: StockedContainer[];
}

export function RackingBanner({ due }: RackingBannerProps) {
  const { t } = useTranslation();
  if (due.length === 0) return null;
  const lines = due.map(({ name, everFilled }) =>
    t(everFilled ? 'reminders.due' : 'reminders.dueButEmpty', { name }),
  );
  return <Notice kind="warning" testID="racking-banner" message={lines.join('\n')} />;
}
