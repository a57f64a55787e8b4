import type { AttachmentType, EntryKind } from '@domain/records';

import type { AccentColor } from './theme';

/** An entry kind is also the name of its accent colour. */
export const ENTRY_KIND_ICONS = {
  event: 'calendar-check',
  thought: 'chat-processing',
} as const satisfies Record<EntryKind, string>;

export const ATTACHMENT_TYPE_STYLES = {
  image: { icon: 'image', color: 'primary' },
  pdf: { icon: 'file-pdf-box', color: 'danger' },
  word: { icon: 'file-word-box', color: 'primary' },
  excel: { icon: 'file-excel-box', color: 'success' },
  audio: { icon: 'waveform', color: 'thought' },
} as const satisfies Record<AttachmentType, { icon: string; color: AccentColor }>;

export const ENTRY_SIZES = {
  thumbnail: 64,
  largeThumbnail: 96,
  timelineConnector: 2,
  waveformHeight: 28,
  waveformBar: 3,
  waveformGap: 2,
  linkChipMinWidth: 170,
  textFieldMinHeight: 88,
  textFieldMaxHeight: 220,
} as const;
