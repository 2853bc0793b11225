import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Spinner } from '@/components/ui/Spinner';
import { useTransfer } from '@/hooks/useTransfer';
import { useCollectionsQuery } from '@/store/collections';
import { showMenu } from '@/store/overlays';

/** `collectionId` is the collection that the user came from, which is offered first. */
export function BackupSection({ collectionId }: { collectionId?: string }) {
  const { t } = useTranslation();
  const { exportDiary, restore, picking } = useTransfer();
  const { data: collections = [] } = useCollectionsQuery(undefined);
  const chosen = collections.find(({ id }) => id === collectionId);
  const filled = collections.filter(({ posts }) => posts > 0);

  const chooseCollection = () =>
    showMenu({
      title: t('transfer.export.collection'),
      items: filled.map(({ id, name, posts }) => ({
        icon: 'albums',
        label: name,
        hint: t('transfer.counts.entries', { count: posts }),
        onPress: () => exportDiary(id),
      })),
    });

  return (
    <Section title={t('transfer.export.section')} note={t('transfer.export.note')}>
      {chosen && (
        <Row
          icon="albums"
          label={t('transfer.export.named', { name: chosen.name })}
          hint={t('transfer.export.collectionHint')}
          onPress={() => exportDiary(chosen.id)}
        />
      )}
      <Row
        icon="share"
        label={t('transfer.export.action')}
        hint={t('transfer.export.hint')}
        onPress={() => exportDiary()}
      />
      {!chosen && filled.length > 0 && (
        <Row
          icon="albums"
          label={t('transfer.export.collection')}
          hint={t('transfer.export.collectionHint')}
          onPress={chooseCollection}
        />
      )}
      <Row
        icon="arrow-undo"
        tint="good"
        label={t('transfer.restore.action')}
        hint={t('transfer.restore.hint')}
        trailing={picking ? <Spinner /> : undefined}
        onPress={restore}
      />
    </Section>
  );
}
