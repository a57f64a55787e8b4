import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AttachmentSources } from '@/components/attachments/AttachmentSources';
import { DraftFileList } from '@/components/attachments/DraftFileList';
import { RecordingBar } from '@/components/attachments/RecordingBar';
import { DictateButton } from '@/components/dictation/DictateButton';
import { DictationField } from '@/components/dictation/DictationField';
import { DictationStatus } from '@/components/dictation/DictationStatus';
import { PermissionExplanation } from '@/components/permissions/PermissionExplanation';
import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { ENTRY_SIZES } from '@/constants/entries';
import { attachmentStrings } from '@/constants/strings/attachments';
import { entryStrings } from '@/constants/strings/entries';
import { fileStrings } from '@/constants/strings/files';
import { selectIdea } from '@/db/selectors';
import { useEntryEditor } from '@/hooks/entries/useEntryEditor';
import { useIsShortLayout } from '@/hooks/useIsShortLayout';
import { useNotebook } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';
import type { VoiceNoteRecorder } from '@/store/attachments/voiceNoteRecorder';
import type { EntryTarget } from '@/store/entries/entryDrafts';

import { DateTimeChips } from './DateTimeChips';

/** A component of its own, so that ten level updates a second render only the bar. */
function LiveRecordingBar({ recorder }: { recorder: VoiceNoteRecorder }): ReactNode {
  const { durationMs, meterLevels, stop } = useStore(recorder);
  return (
    <RecordingBar durationMs={durationMs} levels={meterLevels} onStop={() => void stop('user')} />
  );
}

export function EntryEditor({ target }: { target: EntryTarget }): ReactNode {
  const router = useRouter();
  const strings = useStrings(entryStrings);
  const { adding } = useStrings(attachmentStrings);
  const { describeRefusal } = useStrings(fileStrings);
  const { values, files, sources, dictation, error, isSaving, setValues, save, cancel } =
    useEntryEditor(target);
  const { recorder, isAddingFiles } = sources;
  const deniedPermission = sources.deniedPermission ?? dictation.deniedPermission;
  const isRecording = useStore(recorder, (state) => state.isRecording);
  const isMicrophoneInUse = isRecording || dictation.isActive;
  const ideaTitle = useNotebook((notebook) => selectIdea(notebook, values.ideaId)?.title);
  const isShort = useIsShortLayout();
  const kindStrings = strings[target.kind];
  const title = target.entryId ? kindStrings.edit : kindStrings.newTitle;

  function openIdeaPicker(): void {
    Keyboard.dismiss();
    router.navigate({ pathname: '/entry-draft-link', params: { ...target } });
  }

  if (deniedPermission) {
    return (
      <Sheet title={title}>
        <PermissionExplanation name={deniedPermission.name} onDismiss={deniedPermission.dismiss} />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={title}
      headerAction={<DictateButton dictation={dictation} disabled={isRecording} />}
      footer={
        <>
          {/* In the footer, a long draft cannot scroll the stop button out of view. */}
          {isRecording && <LiveRecordingBar recorder={recorder} />}
          <SheetActions onCancel={cancel} onConfirm={save} isLoading={isSaving} />
        </>
      }
    >
      <DictationField
        dictation={dictation}
        variant="plain"
        multiline
        // The keyboard would cover the files that the draft or the entry already has.
        autoFocus={files.length === 0}
        label={strings.textLabel}
        placeholder={kindStrings.placeholder}
        value={values.text}
        error={error && strings.errors[error]}
        onChangeText={(text) => setValues({ text })}
        style={[styles.textField, isShort && styles.shortTextField]}
      />
      <DateTimeChips value={values.occurredAt} onChange={(occurredAt) => setValues({ occurredAt })}>
        <Chip
          icon="lightbulb-outline"
          label={ideaTitle ?? strings.linkToIdea}
          accessibilityLabel={ideaTitle && `${strings.changeLink}, ${ideaTitle}`}
          onPress={openIdeaPicker}
        />
      </DateTimeChips>
      {files.length > 0 && (
        <DraftFileList items={files} color={target.kind} isRecording={isMicrophoneInUse} />
      )}
      {isAddingFiles && <Banner icon="progress-upload" message={adding} />}
      {sources.refusals.map((refusal, index) => (
        <Banner
          key={index}
          icon="alert-circle-outline"
          color="warning"
          message={describeRefusal(refusal)}
        />
      ))}
      <DictationStatus dictation={dictation} />
      {!isRecording && (
        <AttachmentSources
          disabled={dictation.isActive || isAddingFiles}
          onSelect={sources.selectSource}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  textField: {
    minHeight: ENTRY_SIZES.textFieldMinHeight,
    maxHeight: ENTRY_SIZES.textFieldMaxHeight,
  },
  shortTextField: { minHeight: ENTRY_SIZES.textFieldMinHeight / 2 },
});
