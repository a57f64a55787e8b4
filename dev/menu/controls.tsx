import {
  createContext,
  use,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ActivityIndicator, Pressable, StyleSheet, Switch, Text, View } from 'react-native';

import { DEV_MENU_COLORS } from './devMenuColors';

export const DevMenuCloseContext = createContext<() => void>(() => {});

export function DevSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" style={styles.caption}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export function DevText({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text selectable style={styles.caption}>
      {children}
    </Text>
  );
}

interface DevButtonProps {
  label: string;
  /** The button shows progress until a returned promise settles, and then any error. */
  onPress(): unknown;
  closesMenu?: boolean;
}

export function DevButton({ label, onPress, closesMenu = false }: DevButtonProps): ReactElement {
  const closeMenu = use(DevMenuCloseContext);
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runAction(): Promise<void> {
    setIsRunning(true);
    setErrorMessage(null);
    try {
      await onPress();
      if (closesMenu) {
        closeMenu();
      }
    } catch (error) {
      setErrorMessage(String(error));
    }
    setIsRunning(false);
  }

  return (
    <View>
      <Pressable role="button" disabled={isRunning} style={styles.control} onPress={runAction}>
        <Text style={styles.label}>{label}</Text>
        {isRunning && <ActivityIndicator aria-label="Running" color={DEV_MENU_COLORS.accent} />}
      </Pressable>
      {errorMessage && <Text style={styles.error}>{errorMessage}</Text>}
    </View>
  );
}

interface DevSwitchProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function DevSwitch({ label, value, onChange }: DevSwitchProps): ReactElement {
  return (
    <View style={styles.control}>
      <Text style={styles.label}>{label}</Text>
      <Switch aria-label={label} value={value} onValueChange={onChange} />
    </View>
  );
}

interface DevChoiceProps<Value extends string> {
  label: string;
  options: readonly Value[];
  value: Value | undefined;
  onChange(value: Value): void;
}

export function DevChoice<Value extends string>(props: DevChoiceProps<Value>): ReactElement {
  const { label, options, value, onChange } = props;
  return (
    <View role="radiogroup" aria-label={label} style={styles.choices}>
      <Text style={[styles.label, styles.choiceLabel]}>{label}</Text>
      {options.map((option) => (
        <Pressable
          key={option}
          role="radio"
          aria-checked={option === value}
          style={[styles.control, option === value && styles.selectedControl]}
          onPress={() => onChange(option)}
        >
          <Text style={[styles.label, option === value && styles.selectedLabel]}>{option}</Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  caption: { color: DEV_MENU_COLORS.textSecondary, fontSize: 13, fontWeight: '600' },
  control: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    paddingHorizontal: 16,
    borderRadius: 12,
    backgroundColor: DEV_MENU_COLORS.control,
  },
  selectedControl: { backgroundColor: DEV_MENU_COLORS.accent },
  label: { flexShrink: 1, color: DEV_MENU_COLORS.text, fontSize: 16 },
  selectedLabel: { color: DEV_MENU_COLORS.background },
  choices: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  choiceLabel: { width: '100%' },
  error: { color: DEV_MENU_COLORS.error, fontSize: 13, paddingTop: 4 },
});
