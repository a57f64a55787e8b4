import dayjs from 'dayjs';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

import { attachmentStrings } from '@/constants/strings/attachments';
import { usePermission } from '@/hooks/permissions/usePermission';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useRunWrite } from '@/hooks/useRunWrite';
import { useStrings } from '@/hooks/useStrings';
import { useToast } from '@/hooks/useToast';
import type { SourceFile } from '@/services/files';
import {
  createVoiceNoteRecorder,
  MAX_RECORDING_MINUTES,
  type StopReason,
  type VoiceNote,
  type VoiceNoteRecorder,
} from '@/store/attachments/voiceNoteRecorder';
import type { DictatedAudio } from '@/store/dictation/dictationStore';
import type { EntryDraftEditor } from '@/store/entries/entryDraftEditor';
import type { FileRefusal } from '@domain/fileRefusal';

import { useFirstAttachmentNotice } from './useFirstAttachmentNotice';

export type AttachmentSource = 'camera' | 'photos' | 'file' | 'audio' | 'record';

export interface AttachmentSourceState {
  recorder: VoiceNoteRecorder;
  /** True while picked files are compressed and copied. */
  isAddingFiles: boolean;
  /** Why files of the last pick were not added. */
  refusals: FileRefusal[];
  deniedPermission: { name: 'camera' | 'microphone'; dismiss(): void } | null;
  selectSource(source: AttachmentSource): void;
  /** Adds the audio of a dictation as a voice note with its transcript. Never rejects. */
  addDictatedAudio(audio: DictatedAudio): Promise<void>;
}

/** Adds picked files and recordings to the draft of `editor`. Unmounting keeps a recording. */
export function useAttachmentSources(editor: EntryDraftEditor): AttachmentSourceState {
  const services = useServices();
  const { pickers, logger, clock } = services;
  const { playbackStore } = useStores();
  const strings = useStrings(attachmentStrings);
  const { showToast } = useToast();
  const runWrite = useRunWrite();
  const confirmFirstAttachment = useFirstAttachmentNotice();
  const camera = usePermission('camera');
  const microphone = usePermission('microphone');
  const [recorder] = useState(() => createVoiceNoteRecorder(services));
  const [isAddingFiles, setIsAddingFiles] = useState(false);
  const [refusals, setRefusals] = useState<FileRefusal[]>([]);

  function showRefusals(newRefusals: FileRefusal[]): void {
    setRefusals(newRefusals);
    // The reasons follow the accepted files, which can push them out of view.
    if (newRefusals.length > 0) {
      showToast(strings.countRefused(newRefusals.length));
    }
  }

  async function addFiles(sources: SourceFile[]): Promise<void> {
    if (sources.length > 0) {
      setIsAddingFiles(true);
      await runWrite(async () => showRefusals(await editor.addFiles(sources)));
      setIsAddingFiles(false);
    }
  }

  function addPickedFiles(pick: Promise<SourceFile[]>): Promise<void> {
    return pick.then(addFiles, (error: unknown) => {
      logger.logError('Picking files failed', error);
      showToast(strings.pickFailed);
    });
  }

  async function storeVoiceNote(voiceNote: VoiceNote, transcript: string | null): Promise<void> {
    const { uri, mime, durationMs, waveform } = voiceNote;
    const details = { durationMs, waveform, transcript };
    const fileName = `${strings.voiceNoteName} ${dayjs(clock.now()).format('YYYY-MM-DD HH.mm')}`;
    await runWrite(async () =>
      showRefusals(await editor.addFiles([{ uri, mime, fileName }], details)),
    );
  }

  async function addVoiceNote(voiceNote: VoiceNote, reason: StopReason): Promise<void> {
    await storeVoiceNote(voiceNote, null);
    if (reason === 'interruption') {
      showToast(strings.recordingInterrupted);
    } else if (reason === 'durationLimit') {
      showToast(strings.describeRecordingLimit(MAX_RECORDING_MINUTES));
    }
  }

  function startRecording(): Promise<void> {
    playbackStore.getState().unload();
    return recorder.getState().start({
      onRecorded: addVoiceNote,
      onError(error) {
        logger.logError('Recording failed', error);
        showToast(strings.recordingFailed);
      },
    });
  }

  async function openSource(source: AttachmentSource): Promise<void> {
    switch (source) {
      case 'camera':
        return (await camera.request()) ? addPickedFiles(pickers.takePhoto()) : undefined;
      case 'photos':
        return addPickedFiles(pickers.pickImages());
      case 'file':
        return addPickedFiles(pickers.pickDocuments());
      case 'audio':
        return addPickedFiles(pickers.pickAudioFiles());
      case 'record':
        return (await microphone.request()) ? startRecording() : undefined;
    }
  }

  async function selectSource(source: AttachmentSource): Promise<void> {
    Keyboard.dismiss();
    setRefusals([]);
    if (await confirmFirstAttachment()) {
      await openSource(source);
    }
  }

  const addPendingImages = useEffectEvent(() => addPickedFiles(pickers.takePendingImages()));

  useEffect(() => {
    void addPendingImages();
    return () => void recorder.getState().stop('interruption');
  }, [recorder]);

  const permissions = [
    { name: 'camera' as const, ...camera },
    { name: 'microphone' as const, ...microphone },
  ];

  return {
    recorder,
    isAddingFiles,
    refusals,
    deniedPermission: permissions.find(({ isDenied }) => isDenied) ?? null,
    selectSource: (source) => void selectSource(source),
    addDictatedAudio: (audio) => storeVoiceNote({ ...audio, mime: 'audio/wav' }, audio.transcript),
  };
}
