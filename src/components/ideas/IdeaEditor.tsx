import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CategoryPicker } from '@/components/categories/CategoryPicker';
import { DictateButton } from '@/components/dictation/DictateButton';
import { DictationField } from '@/components/dictation/DictationField';
import { DictationStatus } from '@/components/dictation/DictationStatus';
import { PermissionExplanation } from '@/components/permissions/PermissionExplanation';
import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { brainDumpStrings } from '@/constants/strings/brainDump';
import { ideaStrings } from '@/constants/strings/ideas';
import { SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useBrainDumpOffer } from '@/hooks/brainDump/useBrainDumpOffer';
import { useIdeaDictation } from '@/hooks/dictation/useIdeaDictation';
import { useIdeaForm } from '@/hooks/ideas/useIdeaForm';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useStrings } from '@/hooks/useStrings';
import type { IdeaEditorSession } from '@/store/ideas/ideaDrafts';
import { moveTitleOverflowToNote } from '@/utils/textLimits';
import { MAX_LENGTHS } from '@domain/limits';

import { UrgencyPicker } from './UrgencyPicker';

/** A longer note scrolls inside its field, so the controls below it stay in reach. */
const MAX_NOTE_LINE_COUNT = 7;

interface IdeaEditorProps {
  session: IdeaEditorSession;
  /** The text from another app with which `session` started. */
  sharedText?: string;
}

export function IdeaEditor({ session, sharedText }: IdeaEditorProps): ReactNode {
  const strings = useStrings(ideaStrings);
  const dumpStrings = useStrings(brainDumpStrings);
  const form = useIdeaForm(session);
  const { values, errors, hasSubmitted, updateValues } = form;
  const { dictation, submit, cancel } = useIdeaDictation(session, form);
  const { ideaCount, recordPaste, openBrainDump } = useBrainDumpOffer(session, values, sharedText);
  const BrainDumpControl = useHasLargeText() ? IconButton : Chip;
  const sheetTitle = session.ideaId === null ? strings.newIdea : strings.editIdea;
  const offersBrainDump = session.ideaId === null && !dictation.isActive;
  const hasTitle = values.title.trim() !== '';
  const isTitleTooLong = values.title.length > MAX_LENGTHS.title;

  function changeTitle(title: string): void {
    // Some keyboards insert a line break for the return key instead of submitting.
    if (title === `${values.title}\n`) {
      submit();
    } else if (/[\r\n]/.test(title)) {
      recordPaste({ title, note: values.note });
      updateValues(moveTitleOverflowToNote({ title, note: values.note }));
    } else {
      updateValues({ title });
    }
  }

  // Moving the overflow during typing would split every further word between the two fields.
  function moveOverflowOnBlur(): void {
    if (isTitleTooLong) {
      updateValues(moveTitleOverflowToNote(values));
    }
  }

  if (dictation.deniedPermission) {
    return (
      <Sheet title={sheetTitle}>
        <PermissionExplanation name="speech" onDismiss={dictation.deniedPermission.dismiss} />
      </Sheet>
    );
  }

  const headerActions = (
    <View style={styles.headerActions}>
      {offersBrainDump && (
        <BrainDumpControl
          icon="format-list-bulleted"
          label={dumpStrings.title}
          onPress={openBrainDump}
        />
      )}
      <DictateButton dictation={dictation} />
    </View>
  );
  const footer = (
    <>
      <DictationStatus dictation={dictation} />
      <SheetActions onCancel={cancel} onConfirm={submit} />
    </>
  );

  return (
    <Sheet title={sheetTitle} headerAction={headerActions} footer={footer}>
      {offersBrainDump && ideaCount > 1 && (
        <Banner
          icon="format-list-bulleted"
          message={dumpStrings.offerMessage}
          action={{ label: dumpStrings.offerAction(ideaCount), onPress: openBrainDump }}
        />
      )}
      <View>
        <DictationField
          dictation={dictation}
          isTarget={!hasTitle}
          variant="title"
          label={strings.title}
          placeholder={strings.titlePlaceholder}
          value={values.title}
          error={hasSubmitted ? errors.title : undefined}
          hint={isTitleTooLong ? strings.titleOverflowHint : undefined}
          onChangeText={changeTitle}
          onBlur={moveOverflowOnBlur}
          onSubmitEditing={submit}
          autoFocus
          multiline
          scrollEnabled={false}
          submitBehavior="submit"
          enterKeyHint="done"
        />
        <DictationField
          dictation={dictation}
          isTarget={hasTitle}
          variant="plain"
          label={strings.note}
          placeholder={strings.notePlaceholder}
          value={values.note}
          error={errors.note}
          onChangeText={(note) => updateValues({ note })}
          multiline
          style={styles.note}
        />
      </View>
      <UrgencyPicker value={values.urgency} onChange={(urgency) => updateValues({ urgency })} />
      <CategoryPicker value={values} error={errors.newCategoryName} onChange={updateValues} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  headerActions: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: SPACING.xs },
  note: { maxHeight: MAX_NOTE_LINE_COUNT * TYPOGRAPHY.body.lineHeight },
});
