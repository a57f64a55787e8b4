import { useDeferredValue, useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, type TextInputInstance } from 'react-native';

import { DictateButton } from '@/components/dictation/DictateButton';
import { DictationField } from '@/components/dictation/DictationField';
import { DictationStatus } from '@/components/dictation/DictationStatus';
import { PermissionExplanation } from '@/components/permissions/PermissionExplanation';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { brainDumpStrings } from '@/constants/strings/brainDump';
import { TYPOGRAPHY } from '@/constants/theme';
import { useBrainDump } from '@/hooks/brainDump/useBrainDump';
import { useStrings } from '@/hooks/useStrings';
import { listDumpRows } from '@/utils/brainDump/dumpDraft';

import { DumpHint } from './DumpHint';
import { DumpPreview } from './DumpPreview';

/** Longer text scrolls inside its field, so the preview stays in view above the keyboard. */
const VISIBLE_LINE_COUNT = 5;

/** Larger text shows fewer lines, rounded up so that none is clipped. */
function getFieldHeight(fontScale: number): number {
  return Math.ceil(VISIBLE_LINE_COUNT / fontScale) * TYPOGRAPHY.body.lineHeight * fontScale;
}

export function BrainDumpSheet(): ReactNode {
  const strings = useStrings(brainDumpStrings);
  const { draft, dictation, isClosing, setText, cycleUrgency, save, cancel } = useBrainDump();
  const { fontScale } = useWindowDimensions();
  const input = useRef<TextInputInstance>(null);
  const [cursorIndex, setCursorIndex] = useState<number | null>(null);
  // A keystroke reaches the field before the text is parsed again.
  const rows = listDumpRows(useDeferredValue(draft));

  function applyCompletion(text: string): void {
    setCursorIndex(cursorIndex && cursorIndex + text.length - draft.text.length);
    setText(text);
    input.current?.focus();
  }

  if (dictation.deniedPermission) {
    return (
      <Sheet title={strings.title}>
        <PermissionExplanation name="speech" onDismiss={dictation.deniedPermission.dismiss} />
      </Sheet>
    );
  }

  const footer = (
    <>
      <DictationStatus dictation={dictation} />
      <DumpHint
        text={draft.text}
        cursorIndex={cursorIndex ?? draft.text.length}
        isListening={dictation.isListening}
        onComplete={applyCompletion}
      />
      <SheetActions
        confirmLabel={rows.length > 0 ? strings.save(rows.length) : undefined}
        disabled={rows.length === 0 && !dictation.isListening}
        onCancel={cancel}
        onConfirm={save}
      />
    </>
  );

  return (
    <Sheet
      title={strings.title}
      headerAction={<DictateButton dictation={dictation} disabled={isClosing} />}
      footer={footer}
    >
      <DictationField
        ref={input}
        dictation={dictation}
        separator={'\n'}
        variant="plain"
        label={strings.textLabel}
        placeholder={strings.placeholder}
        value={draft.text}
        readOnly={isClosing}
        onChangeText={setText}
        onSelectionChange={({ nativeEvent }) => setCursorIndex(nativeEvent.selection.end)}
        autoFocus
        multiline
        style={{ height: getFieldHeight(fontScale) }}
      />
      {rows.length > 0 && <DumpPreview rows={rows} onPressRow={cycleUrgency} />}
    </Sheet>
  );
}
