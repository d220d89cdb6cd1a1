import type { NoteTemplate } from '@sorrel/domain';
import { useMemo } from 'react';
import { buildNoteTemplatesQuery, deleteNoteTemplate, saveNoteTemplate } from '../api/noteTemplates';
import { useSession } from '../auth/SessionProvider';
import { useDependencies } from '../dependencies/DependenciesContext';
import type { QueryState } from '../offline/cache/useCachedQuery';
import { useCache } from './useCache';
import { useRemoteQuery } from './useRemoteQuery';

/** Returns the user's own templates in name order. */
export function useNoteTemplates(): QueryState<NoteTemplate[]> {
  const query = useRemoteQuery(buildNoteTemplatesQuery(useSession().userId));
  return useMemo(() => {
    const data = query.data && [...query.data].sort((first, second) => first.name.localeCompare(second.name));
    return { ...query, data };
  }, [query]);
}

export function useNoteTemplateActions() {
  const { backend } = useDependencies();
  const { userId } = useSession();
  const cache = useCache();

  function replaceCachedTemplate(templateId: string, replacements: NoteTemplate[]) {
    return cache.updateData<NoteTemplate[]>(buildNoteTemplatesQuery(userId).key, (templates) => [
      ...templates.filter((template) => template.id !== templateId),
      ...replacements,
    ]);
  }

  return {
    async saveTemplate(template: NoteTemplate) {
      await saveNoteTemplate(backend, userId, template);
      await replaceCachedTemplate(template.id, [template]);
    },

    async deleteTemplate(templateId: string) {
      await deleteNoteTemplate(backend, userId, templateId);
      await replaceCachedTemplate(templateId, []);
    },
  };
}
