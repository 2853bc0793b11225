import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BLANK_SETTINGS } from '@/lib/collections/rules';
import { describeFailure } from '@/locales/failures';
import {
  useAddToCollectionMutation,
  useCollectionIdsQuery,
  useCollectionsQuery,
  useRemoveFromCollectionMutation,
  useSaveCollectionMutation,
} from '@/store/collections';
import { showFailure } from '@/store/overlays';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { looksOf } from './looks';

interface Props {
  /** The `firstId` of a post in the diary. */
  postId: string;
  open: boolean;
  onClose: () => void;
}

/** Each tick takes effect at once. A name typed at the foot starts a manual collection with the post. */
export function AssignSheet({ postId, open, onClose }: Props) {
  const { t } = useTranslation();
  const { data: collections } = useCollectionsQuery(undefined, { skip: !open });
  const { data: memberOf = [] } = useCollectionIdsQuery(postId, { skip: !open });
  const [add] = useAddToCollectionMutation();
  const [remove] = useRemoveFromCollectionMutation();
  const [save, saving] = useSaveCollectionMutation();
  const [name, setName] = useState('');

  const setMember = (collectionId: string, member: boolean) =>
    (member ? add : remove)({ collectionId, postId }).unwrap().catch(showFailure);

  /** Resolves to whether the field is now clear. */
  async function create() {
    if (name.trim() === '' || saving.isLoading) return true;
    const { data: id } = await save({ settings: { ...BLANK_SETTINGS, type: 'manual', name } });
    if (!id) return false;
    setName('');
    await setMember(id, true);
    return true;
  }

  const finish = async () => (await create()) && onClose();

  return (
    <Sheet
      open={open}
      title={t('collections.assign.title')}
      onClose={onClose}
      footer={<Button variant="inverse" label={t('common.done')} onPress={finish} />}
    >
      {collections?.length === 0 && (
        <Text tone="muted" className="px-3 pb-2 text-center">
          {t('collections.assign.none')}
        </Text>
      )}
      {collections?.map((collection) => {
        const { icon, tint } = looksOf(collection);
        const member = memberOf.includes(collection.id);
        return (
          <Row
            key={collection.id}
            role="checkbox"
            aria-checked={member}
            icon={icon}
            tint={tint}
            label={collection.name}
            hint={t('collections.posts', { count: collection.posts })}
            className="bg-page"
            trailing={
              <Icon
                name={member ? 'checkmark-circle' : 'ellipse-outline'}
                size={26}
                tone={member ? 'accent' : 'muted'}
              />
            }
            onPress={() => setMember(collection.id, !member)}
          />
        );
      })}
      <Field
        hideLabel
        label={t('collections.new')}
        placeholder={t('collections.new')}
        value={name}
        error={saving.error && describeFailure(saving.error)}
        onChangeText={setName}
        onSubmitEditing={create}
        trailing={
          <IconButton
            variant="soft"
            icon="add"
            label={t('collections.assign.create')}
            disabled={name.trim() === ''}
            onPress={create}
          />
        }
      />
    </Sheet>
  );
}
