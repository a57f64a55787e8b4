import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { RadioCard } from '@/components/ui/RadioCard';
import { Sheet } from '@/components/ui/Sheet';
import { commonStrings } from '@/constants/strings/common';
import { moreStrings } from '@/constants/strings/more';
import { SPACING } from '@/constants/theme';
import { useGoBack } from '@/hooks/useGoBack';
import { useRunWrite } from '@/hooks/useRunWrite';
import { useStrings } from '@/hooks/useStrings';

interface SettingSheetProps<Option extends string> {
  title: string;
  options: readonly Option[];
  labels: Record<Option, string>;
  value: Option;
  onChange(option: Option): Promise<void>;
}

/** A choice that applies at once, so its effect shows behind the sheet. */
export function SettingSheet<Option extends string>({
  title,
  options,
  labels,
  value,
  onChange,
}: SettingSheetProps<Option>): ReactNode {
  const strings = useStrings(moreStrings);
  const common = useStrings(commonStrings);
  const goBack = useGoBack();
  const runWrite = useRunWrite();

  return (
    <Sheet title={title} footer={<Button label={common.done} onPress={goBack} />}>
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {options.map((option) => (
          <RadioCard
            key={option}
            label={labels[option]}
            description={option === 'system' ? strings.followsDevice : undefined}
            isSelected={option === value}
            onPress={() => runWrite(() => onChange(option))}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
});
