import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text, type TextProps } from './Text';

interface FieldErrorProps extends Pick<TextProps, 'align'> {
  message: string | undefined;
}

/** Shows and announces `message`. Renders nothing without one. */
export function FieldError({ message, align }: FieldErrorProps): ReactNode {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <Text role="alert" variant="secondary" color="danger" align={align}>
      {message}
    </Text>
  );
}
