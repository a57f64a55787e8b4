import { Fragment, type ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { Text, type TextProps } from './Text';

interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  /** Offsets into `text`, sorted and not overlapping. */
  ranges: readonly { start: number; end: number }[];
}

export function HighlightedText({ text, ranges, ...props }: HighlightedTextProps): ReactNode {
  const { colors } = useTheme();
  const highlightStyle = { backgroundColor: colors.highlight, color: colors.text };

  return (
    <Text {...props}>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <NativeText style={highlightStyle}>{text.slice(start, end)}</NativeText>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </Text>
  );
}
