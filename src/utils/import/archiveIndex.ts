import { removeExtension } from './inputFile';
import type { ZipEntry } from './zipReader';

/** Resolves a path that an imported file names, relative to that file. */
export type FindSibling = (relativePath: string) => ZipEntry | null;

/** The files of an archive by path. Paths only select entries; none is used for writing. */
export class ArchiveIndex {
  private readonly entriesByPath = new Map<string, ZipEntry>();
  private readonly entriesByPathWithoutExtension = new Map<string, ZipEntry>();

  add(entry: ZipEntry): void {
    // macOS decomposes accented letters when it packs a directory.
    const path = entry.path.normalize();
    this.entriesByPath.set(path, entry);
    this.entriesByPathWithoutExtension.set(removeExtension(path), entry);
  }

  /** Falls back to another extension, because Keep names ".jpeg" for a file saved as ".jpg". */
  createSiblingFinder(path: string): FindSibling {
    const directory = path.slice(0, path.lastIndexOf('/') + 1);
    return (relativePath) => {
      const siblingPath = (directory + relativePath).normalize();
      return (
        this.entriesByPath.get(siblingPath) ??
        this.entriesByPathWithoutExtension.get(removeExtension(siblingPath)) ??
        null
      );
    };
  }
}
