import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { entryStrings } from '@/constants/strings/entries';
import { selectIdea } from '@/db/selectors';
import { useEntryActions } from '@/hooks/entries/useEntryActions';
import { useGoBack } from '@/hooks/useGoBack';
import { useNotebook } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';
import type { Entry } from '@domain/records';

interface EntryIdeaLinkProps {
  entry: Entry;
  sourceIdeaId: string | undefined;
}

export function EntryIdeaLink({ entry, sourceIdeaId }: EntryIdeaLinkProps): ReactNode {
  const router = useRouter();
  const goBack = useGoBack();
  const strings = useStrings(entryStrings);
  const { convertToIdea } = useEntryActions(entry);
  const idea = useNotebook((notebook) => selectIdea(notebook, entry.ideaId));

  return (
    <SettingsGroup title={strings.idea}>
      {idea && (
        <SettingsRow
          icon="lightbulb-outline"
          label={strings.openIdea}
          description={idea.title}
          onPress={() =>
            idea.id === sourceIdeaId ? goBack() : router.navigate(`/idea/${idea.id}`)
          }
        />
      )}
      <SettingsRow
        icon="link-variant"
        color="neutral"
        label={idea ? strings.changeLink : strings.linkToIdea}
        onPress={() => router.navigate({ pathname: '/entry-link', params: { id: entry.id } })}
      />
      {entry.kind === 'thought' && (
        <SettingsRow
          icon="lightbulb-on-outline"
          color="thought"
          label={strings.convertToIdea}
          onPress={() => void convertToIdea()}
        />
      )}
    </SettingsGroup>
  );
}
