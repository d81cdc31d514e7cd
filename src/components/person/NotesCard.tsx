import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_PERSON_NOTES_LENGTH } from '../../constants/limits';
import { useTheme } from '../../contexts/ThemeContext';
import { formatCount } from '../../domain/wording';
import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { AppTextInput } from '../common/AppTextInput';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FieldError } from '../common/FieldError';
import { Icon } from '../common/Icon';

export interface NotesCardProps {
  text: string;
  /** Whether the user has changed `text` and every change is saved. */
  isSaveConfirmed: boolean;
  /** Why the last save failed. */
  failureMessage: string | undefined;
  onChange: (text: string) => void;
  onSave: () => void;
}

export function NotesCard({ text, isSaveConfirmed, failureMessage, onChange, onSave }: NotesCardProps): ReactNode {
  const { colors } = useTheme();
  const excessLength = text.length - MAX_PERSON_NOTES_LENGTH;
  const isTooLong = excessLength > 0;
  const error = isTooLong ? `These notes are ${formatCount(excessLength, 'character')} too long.` : failureMessage;
  return (
    <Card style={[styles.card, error !== undefined && { borderColor: colors.danger }]}>
      <View style={styles.heading}>
        <Icon name="lock-closed-outline" size={15} color={colors.textMuted} />
        <AppText role="heading" variant="label" color="textMuted" style={styles.title}>
          Private notes
        </AppText>
        {isSaveConfirmed && (
          <AppText variant="caption" color="accent">
            Saved
          </AppText>
        )}
      </View>
      <AppTextInput
        label="Private notes"
        placeholder="Gift ideas, their news, things to ask about…"
        multiline
        value={text}
        onChangeText={onChange}
        style={styles.input}
      />
      <FieldError message={error && `Not saved. ${error}`} />
      {error !== undefined && !isTooLong && <Button variant="secondary" isCompact label="Try again" onPress={onSave} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
  input: { paddingTop: 0, paddingBottom: 0 },
});
