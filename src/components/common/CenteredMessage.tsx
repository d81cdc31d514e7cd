import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';

interface CenteredMessageProps {
  title: string;
  titleVariant: 'title' | 'heading';
  message: string;
  style: StyleProp<ViewStyle>;
}

export function CenteredMessage({ title, titleVariant, message, style }: CenteredMessageProps): ReactNode {
  return (
    <View style={style}>
      <AppText role="heading" variant={titleVariant} isCentered>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered>
        {message}
      </AppText>
    </View>
  );
}
