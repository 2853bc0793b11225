import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import type { OpenedEntry } from '@/lib/diary/types';
import { Banner } from '../ui/Banner';
import { Body } from '../ui/Body';
import { Icon } from '../ui/Icon';
import { SectionTitle } from '../ui/Section';
import { Text } from '../ui/Text';
import { AnnotationCard } from './AnnotationCard';
import { EntryCollections } from './EntryCollections';
import { NoteEditor } from './NoteEditor';
import { Snapshot } from './Snapshot';
import { WritingBar } from './WritingBar';

const NEW_NOTE = '';

/** The saved post, then what the user added to it, oldest first. */
export function EntryPage({ entry }: { entry: OpenedEntry }) {
  const { t } = useTranslation();
  const { postId, annotations, drafts, deleted } = entry;
  const page = useRef<ScrollView>(null);
  const adding = useRef(false);
  // The text that an editor was opened with, or null once it is closed. A stored draft opens one too.
  const [chosen, setChosen] = useState<Record<string, string | null>>({});
  const setEditor = (id: string, text: string | null) =>
    setChosen((all) => ({ ...all, [id]: text }));

  const editors = {
    ...Object.fromEntries(drafts.map((draft) => [draft.annotationId, draft.body])),
    ...chosen,
  };
  const editing = Object.keys(editors).filter((id) => editors[id] !== null);
  // An editor outlives an annotation that another device deletes, and moves to the end.
  const ids = [...new Set([...annotations.map(({ id }) => id), ...editing])];

  function showAddition() {
    if (adding.current) page.current?.scrollToEnd({ animated: false });
    adding.current = false;
  }

  /** An editor at the end would open with its buttons out of sight. */
  function openEditor(id: string, text: string) {
    adding.current = id === NEW_NOTE || id === ids.at(-1);
    setEditor(id, text);
  }

  return (
    <>
      {deleted && (
        <Banner
          icon="alert-circle"
          tint="warn"
          text={t('diary.entry.deletedElsewhere')}
          className="mx-3 mt-2"
        />
      )}
      <Body ref={page}>
        <Snapshot entry={entry} />
        {!deleted && <EntryCollections entry={entry} />}
        <View className="gap-2.5 pt-2" onLayout={showAddition}>
          {ids.length > 0 && <SectionTitle>{t('diary.entry.annotations')}</SectionTitle>}
          {ids.map((id) => {
            const annotation = annotations.find((each) => each.id === id);
            const text = editors[id];
            return text == null ? (
              annotation && (
                <AnnotationCard
                  key={id}
                  annotation={annotation}
                  onEdit={() => openEditor(id, annotation.body)}
                />
              )
            ) : (
              <NoteEditor
                key={id}
                start={{ postId, annotationId: id, body: text }}
                annotation={annotation}
                autoFocus={id in chosen}
                onFocus={() => setEditor(id, text)}
                onClose={() => setEditor(id, null)}
              />
            );
          })}
          <View className="flex-row items-center justify-center gap-1.5 px-3 pt-1">
            <Icon name="lock-closed" size={12} />
            <Text variant="micro" tone="muted" className="shrink">
              {t('diary.entry.private')}
            </Text>
          </View>
        </View>
      </Body>
      {!editing.includes(NEW_NOTE) && (
        <WritingBar
          postId={postId}
          onAddNote={() => openEditor(NEW_NOTE, '')}
          onAddPhoto={() => (adding.current = true)}
        />
      )}
    </>
  );
}
