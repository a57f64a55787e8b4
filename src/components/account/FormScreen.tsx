import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Header } from '@/components/ui/Header';
import { Hero, type HeroProps } from '@/components/ui/Hero';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SIZES, SPACING } from '@/constants/theme';

export interface FormScreenProps extends Pick<HeroProps, 'icon' | 'color' | 'title' | 'message'> {
  leading?: 'back' | 'close';
  children: ReactNode;
}

/** A screen with one short form below an icon, a title and an explanation. */
export function FormScreen({ leading, children, ...heroProps }: FormScreenProps): ReactNode {
  return (
    <Screen>
      <Header leading={leading} />
      <ScrollContent>
        <Hero {...heroProps} />
        <View style={styles.form}>{children}</View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: {
    alignSelf: 'center',
    gap: SPACING.md,
    width: '100%',
    maxWidth: SIZES.formMaxWidth,
    marginTop: SPACING.sm,
  },
});
