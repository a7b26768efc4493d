import { StyleSheet } from 'react-native';

import { AppText } from '../ui/AppText';

interface GroupTitleProps {
  title: string;
}

/** A heading inside a section. */
export function GroupTitle({ title }: GroupTitleProps) {
  return (
    <AppText role="heading" aria-level={3} variant="strong" tone="olive" style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({ title: { maxWidth: '100%' } });
