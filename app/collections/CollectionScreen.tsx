import { CollectionDetail } from '@/components/collections/CollectionDetail';
import { WithCollection } from '@/components/collections/WithCollection';

export default function CollectionScreen({ id }: { id: string }) {
  return (
    <WithCollection id={id}>
      {(collection) => <CollectionDetail collection={collection} />}
    </WithCollection>
  );
}
