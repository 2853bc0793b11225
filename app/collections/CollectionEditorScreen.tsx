import { CollectionForm } from '@/components/collections/CollectionForm';
import { WithCollection } from '@/components/collections/WithCollection';
import { settingsFromTerms } from '@/lib/collections/rules';

export default function CollectionEditorScreen({ id, term = '' }: { id?: string; term?: string }) {
  if (!id) return <CollectionForm initial={settingsFromTerms(term)} />;
  return (
    <WithCollection id={id}>
      {({ name, type, terms, excludedTerms, matchMode, searchNetwork }) => (
        <CollectionForm
          id={id}
          initial={{ name, type, terms, excludedTerms, matchMode, searchNetwork }}
        />
      )}
    </WithCollection>
  );
}
