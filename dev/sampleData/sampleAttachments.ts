import { range } from 'es-toolkit/math';

import { createAttachment, type StoredFile } from '@/db/entryRepository';
import type { Notebook } from '@/db/notebook';
import { writeFile, type FileSystem } from '@/services/files';
import { encodeWaveform } from '@/utils/waveform';
import { MAX_LENGTHS } from '@domain/limits';
import type { AttachmentType, Entry } from '@domain/records';

import { getSimulatedLevel } from '../device/fakeAudioRecorder';
import type { FileContents } from '../device/memoryFileSystem';
import { createSampleAudio, createSamplePdf, createSamplePicture } from '../device/sampleFiles';

const VOICE_NOTE_DURATION_MS = 42_000;

interface SampleAttachment {
  /** The start of the text of the sample entry that the file belongs to. */
  entryText: string;
  type: AttachmentType;
  contents: FileContents;
  details?: Partial<StoredFile>;
}

function createSampleAttachments(): SampleAttachment[] {
  const voiceNoteDetails = {
    durationMs: VOICE_NOTE_DURATION_MS,
    waveform: encodeWaveform(
      range(MAX_LENGTHS.waveform).map((index) => getSimulatedLevel(index * 310)),
    ),
    transcript:
      'We have had no hot water for a week now. I should ask the tenants’ board what share of the rent is fair.',
  };
  return [
    { entryText: 'No hot water', type: 'image', contents: createSamplePicture(0, 'Gauge.png') },
    { entryText: 'No hot water', type: 'image', contents: createSamplePicture(1, 'Boiler.png') },
    {
      entryText: 'Can I ask',
      type: 'audio',
      contents: createSampleAudio(VOICE_NOTE_DURATION_MS, 'Voice note.wav'),
      details: voiceNoteDetails,
    },
    { entryText: 'Bike shop', type: 'pdf', contents: createSamplePdf('Quote.pdf', 96 * 1024) },
    {
      entryText: 'Sent the written notice',
      type: 'pdf',
      contents: createSamplePdf('Repair notice.pdf', 184 * 1024),
    },
  ];
}

/** Attaches photos, a voice note and PDFs to the stored `entries` of `createSampleNotebook`. */
export async function storeSampleAttachments(
  notebook: Notebook,
  files: FileSystem,
  entries: readonly Entry[],
): Promise<void> {
  for (const { entryText, type, contents, details } of createSampleAttachments()) {
    const entry = entries.find(({ text }) => text.startsWith(entryText))!;
    const fileName = contents.fileName!;
    const localUri = files.generatePath(fileName.split('.').at(-1)!);
    await writeFile(files, localUri, contents.bytes);
    await notebook.transact((transaction) =>
      createAttachment(transaction, entry.id, {
        type,
        fileName,
        mime: contents.mime!,
        sizeBytes: contents.bytes.length,
        localUri,
        transcript: null,
        durationMs: null,
        waveform: null,
        ...details,
      }),
    );
  }
}
