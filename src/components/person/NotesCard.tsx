import { useState, type ReactNode } from 'react';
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
import { Touchable } from '../common/Touchable';

/** Longer notes start collapsed, so that they do not push the shared moments several screens down. */
const MAX_EXPANDED_LENGTH = 400;
const COLLAPSED_LINE_COUNT = 5;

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
  const [isCollapsed, setIsCollapsed] = useState(text.length > MAX_EXPANDED_LENGTH);
  const excessLength = text.length - MAX_PERSON_NOTES_LENGTH;
  const lengthError =
    excessLength > 0
      ? `These notes are ${formatCount(excessLength, 'character')} too long. They’re kept as a draft.`
      : undefined;
  const error = failureMessage === undefined ? lengthError : `Not saved. ${failureMessage}`;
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
      {isCollapsed ? (
        <Touchable label="Show all notes" onPress={() => setIsCollapsed(false)} style={styles.excerpt}>
          <AppText aria-hidden numberOfLines={COLLAPSED_LINE_COUNT}>
            {text}
          </AppText>
          <AppText variant="labelStrong" color="accent">
            Show all
          </AppText>
        </Touchable>
      ) : (
        <AppTextInput
          label="Private notes"
          placeholder="Gift ideas, their news, things to ask about…"
          multiline
          value={text}
          onChangeText={onChange}
          style={styles.input}
        />
      )}
      <FieldError message={error} />
      {failureMessage !== undefined && <Button variant="secondary" isCompact label="Try again" onPress={onSave} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
  excerpt: { gap: SPACING.xs },
  input: { paddingTop: 0, paddingBottom: 0 },
});
