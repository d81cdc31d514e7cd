import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../theme/icons';
import { SPACING } from '../../theme/layout';
import type { FilmSearchFailure } from '../../types/filmSearch';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconBadge } from '../common/IconBadge';

type NoticeKind = FilmSearchFailure | 'noResults';

const NOTICES: Record<NoticeKind, { icon: IconName; title: string; message: string }> = {
  offline: {
    icon: 'cloud-offline-outline',
    title: 'Film search needs a connection',
    message: 'You can still type the title above and add it without a poster.',
  },
  timeout: {
    icon: 'hourglass-outline',
    title: 'The search took too long',
    message: 'Try again, or use the title as you typed it.',
  },
  refused: {
    icon: 'alert-circle-outline',
    title: 'Film search isn’t available',
    message: 'Try again in a moment, or use the title as you typed it.',
  },
  noResults: {
    icon: 'search-outline',
    title: 'No films found',
    message: 'Check the spelling, or use the title as you typed it.',
  },
};

interface FilmSearchNoticeProps {
  kind: NoticeKind;
  onRetry?: () => void;
}

/** Shorter than an `EmptyState`, so that it stays in view above the keyboard. */
export function FilmSearchNotice({ kind, onRetry }: FilmSearchNoticeProps): ReactNode {
  const { icon, title, message } = NOTICES[kind];
  return (
    <View aria-live="polite" style={styles.notice}>
      <IconBadge icon={icon} size={56} />
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText color="textMuted" isCentered>
          {message}
        </AppText>
      </View>
      {onRetry && <Button label="Try again" icon="refresh" variant="secondary" isCompact onPress={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.xl },
  texts: { width: '100%', maxWidth: 330, gap: SPACING.xs },
});
