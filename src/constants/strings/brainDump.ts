import { compact } from 'es-toolkit/array/compact';

import { defineCatalog, selectPlural } from './catalog';

/** How many lines become ideas, become thoughts, and stay in the draft. */
export interface DumpCounts {
  ideaCount: number;
  thoughtCount: number;
  remainingCount: number;
}

function formatCount(count: number, singular: string, plural: string): string {
  return `${count} ${selectPlural(count, singular, plural)}`;
}

function formatNonZeroCount(count: number, singular: string, plural: string): string {
  return count === 0 ? '' : formatCount(count, singular, plural);
}

export const brainDumpStrings = defineCatalog({
  en: {
    title: 'Brain dump',
    textLabel: 'Ideas, one a line',
    placeholder: 'call the vet !! #health\nreturn the drill\nAnything else?',
    hint: 'One idea a line. Add ! or !! for urgency and # for a category.',
    dictationHint: 'Pause between ideas. Each one gets its own line.',
    changeUrgency: 'Changes the urgency',
    newCategory: (name: string): string => `New category ${name}`,
    noteContinues: 'The rest of this long note is kept as a thought',
    showMore: (count: number): string => `Show more (${count} left)`,
    save: (count: number): string => `Save ${formatCount(count, 'idea', 'ideas')}`,
    offerMessage: 'Is this a list?',
    offerAction: (count: number): string => `Make ${count} ideas`,
    limitTitle: (ideaCount: number, rowCount: number): string =>
      ideaCount === 0 ? 'No room for more ideas' : `Room for ${ideaCount} of ${rowCount} ideas`,
    describeLimit: (limit: number): string => `The free plan holds ${limit} active ideas.`,
    fittingIdeasSaved: 'What fits is saved.',
    askAboutExcess: (count: number): string =>
      `What should happen to the ${selectPlural(count, 'line that doesn’t', `${count} lines that don’t`)} fit?`,
    thoughtsFull: 'Your thoughts are full too.',
    thoughtsNearlyFull: (count: number): string =>
      `Your thoughts have room for ${count}; the rest stays in the draft.`,
    keepAsThoughts: (count: number): string =>
      `Keep ${count} as ${selectPlural(count, 'a thought', 'thoughts')}`,
    leaveInDraft: 'Leave in the draft',
    goPremium: 'Go Premium',
    describeResult: ({ ideaCount, thoughtCount, remainingCount }: DumpCounts): string => {
      const savedText = compact([
        formatNonZeroCount(ideaCount, 'idea', 'ideas'),
        formatNonZeroCount(thoughtCount, 'thought', 'thoughts'),
      ]).join(' and ');
      return compact([
        savedText && `${savedText} saved`,
        formatNonZeroCount(remainingCount, 'line stays in the draft', 'lines stay in the draft'),
      ]).join(', ');
    },
  },
  de: {
    title: 'Brain Dump',
    textLabel: 'Ideen, eine pro Zeile',
    placeholder: 'Tierarzt anrufen !! #Gesundheit\nBohrer zurückbringen\nWas noch?',
    hint: 'Eine Idee pro Zeile. Mit ! oder !! wird sie dringend, mit # wählst du die Kategorie.',
    dictationHint: 'Mach nach jeder Idee eine Pause. Jede bekommt eine eigene Zeile.',
    changeUrgency: 'Ändert die Dringlichkeit',
    newCategory: (name: string): string => `Neue Kategorie ${name}`,
    noteContinues: 'Der Rest dieser langen Notiz wird als Gedanke gespeichert',
    showMore: (count: number): string => `Mehr anzeigen (noch ${count})`,
    save: (count: number): string => `${formatCount(count, 'Idee', 'Ideen')} speichern`,
    offerMessage: 'Ist das eine Liste?',
    offerAction: (count: number): string => `${count} Ideen anlegen`,
    limitTitle: (ideaCount: number, rowCount: number): string =>
      ideaCount === 0
        ? 'Kein Platz für weitere Ideen'
        : `Platz für ${ideaCount} von ${rowCount} Ideen`,
    describeLimit: (limit: number): string => `Kostenlos sind ${limit} aktive Ideen möglich.`,
    fittingIdeasSaved: 'Was passt, wird gespeichert.',
    askAboutExcess: (count: number): string =>
      `Was soll mit ${selectPlural(count, 'der überzähligen Zeile', `den ${count} überzähligen Zeilen`)} passieren?`,
    thoughtsFull: 'Auch für Gedanken ist kein Platz mehr.',
    thoughtsNearlyFull: (count: number): string =>
      `Bei den Gedanken ist noch Platz für ${count}, der Rest bleibt im Entwurf.`,
    keepAsThoughts: (count: number): string => `${count} als Gedanken behalten`,
    leaveInDraft: 'Im Entwurf lassen',
    goPremium: 'Premium holen',
    describeResult: ({ ideaCount, thoughtCount, remainingCount }: DumpCounts): string => {
      const savedText = compact([
        formatNonZeroCount(ideaCount, 'Idee', 'Ideen'),
        formatNonZeroCount(thoughtCount, 'Gedanke', 'Gedanken'),
      ]).join(' und ');
      return compact([
        savedText && `${savedText} gespeichert`,
        formatNonZeroCount(remainingCount, 'Zeile bleibt im Entwurf', 'Zeilen bleiben im Entwurf'),
      ]).join(', ');
    },
  },
});
