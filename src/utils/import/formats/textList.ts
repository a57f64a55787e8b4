import { IdeaLineReader } from '../../ideaLines';
import { scaleProgress, visitInSteps, type Steps } from '../../steps';
import { createKeyGenerator } from '../contentKeys';
import type { FrontMatter } from '../frontMatter';
import { checkLimit } from '../importLimits';
import { readTextChunks, type InputFile } from '../inputFile';
import type { RecordCollector } from '../recordCollector';

const LINE_BREAKS = /[\n\u2028\u2029]+/;
const HEADING = /^#{1,6}\s+(?=\S)/;
const HEADING_END = /\s#+$/;
/** A horizontal rule, a heading's underline or a code fence. */
const DECORATION = /^(?:[-*_=]{3,}|(?:[-*_] ){2,}[-*_]|```\w*)$/;

/** The lines below one Markdown heading, or above the first. */
interface Section {
  heading: string | null;
  reader: IdeaLineReader;
}

function* readSections(file: InputFile, startOffset: number): Steps<Section[]> {
  const sections: Section[] = [{ heading: null, reader: new IdeaLineReader() }];
  let earlierRecordCount = 0;
  let incompleteLine = '';
  let skipLength = startOffset;
  for (const { text, progress, isLast } of readTextChunks(file)) {
    const lines = (incompleteLine + text.slice(skipLength)).split(LINE_BREAKS);
    skipLength = Math.max(0, skipLength - text.length);
    incompleteLine = isLast ? '' : lines.pop()!;
    checkLimit('recordLength', incompleteLine.length);
    for (const line of lines) {
      const { reader } = sections.at(-1)!;
      if (HEADING.test(line)) {
        earlierRecordCount += Math.max(1, reader.ideas.length);
        const heading = line.replace(HEADING, '').trim().replace(HEADING_END, '');
        sections.push({ heading, reader: new IdeaLineReader() });
      } else if (!DECORATION.test(line.trim())) {
        reader.addLine(line);
      }
      checkLimit('recordCount', earlierRecordCount + sections.at(-1)!.reader.ideas.length);
      checkLimit('recordLength', reader.ideas.at(-1)?.note.length ?? 0);
      yield progress;
    }
  }
  return sections;
}

/** Reads one idea a line, as in a brain dump. A heading is the category of the lines below it. */
export function* readTextList(
  file: InputFile,
  frontMatter: FrontMatter | null,
  collector: RecordCollector,
): Steps {
  if (frontMatter) {
    collector.skip('frontMatter', frontMatter.propertyNames.join(', '));
  }
  const sections = yield* scaleProgress(readSections(file, frontMatter?.length ?? 0), 0, 0.5);
  const generateKey = createKeyGenerator('text');
  for (const [index, { heading, reader }] of sections.entries()) {
    const addIdeas = visitInSteps(reader.ideas, (idea) => {
      const { title, note, urgency, categoryName, isChecked } = idea;
      const label = categoryName ?? heading ?? '';
      collector.addIdea({
        key: generateKey([label, title, note]),
        title,
        note,
        urgency,
        labels: [label],
        status: isChecked ? 'completed' : 'active',
      });
    });
    if (heading !== null && reader.ideas.length === 0) {
      collector.skip('emptyHeading', heading);
    }
    const start = 0.5 + (0.5 * index) / sections.length;
    yield start;
    yield* scaleProgress(addIdeas, start, start + 0.5 / sections.length);
  }
}
