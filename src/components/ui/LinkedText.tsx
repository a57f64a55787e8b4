import { tokenize } from 'linkifyjs';
import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import { commonStrings } from '@/constants/strings/common';
import { useServices } from '@/hooks/useAppContext';
import { useStrings } from '@/hooks/useStrings';
import { useTheme } from '@/hooks/useTheme';
import { useToast } from '@/hooks/useToast';

import { Text, type TextProps } from './Text';

/** Shared and imported text is untrusted, so other schemes, such as `file:`, stay plain text. */
const OPENABLE_URL = /^(https?|mailto):/i;

interface LinkedTextProps extends Omit<TextProps, 'children'> {
  text: string;
}

/** Shows `text` with its web and e-mail addresses as links. */
export function LinkedText({ text, ...props }: LinkedTextProps): ReactNode {
  const { openUrl } = useServices();
  const { colors } = useTheme();
  const strings = useStrings(commonStrings);
  const { showToast } = useToast();

  function openLink(url: string): void {
    openUrl(url).catch(() => showToast(strings.linkFailed));
  }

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
