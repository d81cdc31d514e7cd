import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

interface ReviewCardProps {
  title: string;
  summary: string;
  children?: ReactNode;
}

export function ReviewCard({ title, summary, children }: ReviewCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText variant="label" color="textMuted">
          {summary}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
