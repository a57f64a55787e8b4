import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CategoryPicker } from '@/components/categories/CategoryPicker';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { TextField } from '@/components/ui/TextField';
import { ideaStrings } from '@/constants/strings/ideas';
import { TYPOGRAPHY } from '@/constants/theme';
import { useIdeaForm } from '@/hooks/useIdeaForm';
import { useStrings } from '@/hooks/useStrings';
import type { IdeaEditorSession } from '@/store/ideaDrafts';
import { moveTitleOverflowToNote } from '@/utils/textLimits';
import { MAX_LENGTHS } from '@domain/limits';

import { UrgencyPicker } from './UrgencyPicker';

/** A longer note scrolls inside its field, so the controls below it stay in reach. */
const MAX_NOTE_LINE_COUNT = 7;

export function IdeaEditor({ session }: { session: IdeaEditorSession }): ReactNode {
  const strings = useStrings(ideaStrings);
  const { values, errors, hasSubmitted, updateValues, submit, cancel } = useIdeaForm(session);
  const isTitleTooLong = values.title.length > MAX_LENGTHS.title;

  function changeTitle(title: string): void {
    // Some keyboards insert a line break for the return key instead of submitting.
    if (title === `${values.title}\n`) {
      submit();
    } else if (/[\r\n]/.test(title)) {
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

  return (
    <Sheet
      title={session.ideaId === null ? strings.newIdea : strings.editIdea}
      footer={<SheetActions onCancel={cancel} onConfirm={submit} />}
    >
      <View>
        <TextField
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
        <TextField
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
  note: { maxHeight: MAX_NOTE_LINE_COUNT * TYPOGRAPHY.body.lineHeight },
});
