import { tokenize } from 'linkifyjs';
import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import { useOpenLink } from '@/hooks/useOpenLink';
import { useTheme } from '@/hooks/useTheme';

import { Text, type TextProps } from './Text';

/** Shared and imported text is untrusted, so other schemes, such as `file:`, stay plain text. */
const OPENABLE_URL = /^(https?|mailto):/i;

interface LinkedTextProps extends Omit<TextProps, 'children'> {
  text: string;
}

/** Shows `text` with its web and e-mail addresses as links. */
export function LinkedText({ text, ...props }: LinkedTextProps): ReactNode {
  const { colors } = useTheme();
  const openLink = useOpenLink();

  return (
    <Text {...props}>
      {tokenize(text).map((token, index) => {
        const url = token.toHref('https');
        if (!token.isLink || !OPENABLE_URL.test(url)) {
          return token.toString();
        }
        return (
          <NativeText
            key={index}
            role="link"
            onPress={() => openLink(url)}
            style={[styles.link, { color: colors.primary }]}
          >
            {token.toString()}
          </NativeText>
        );
      })}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
