import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { Spinner } from '@/components/ui/Spinner';
import { useTransfer } from '@/hooks/useTransfer';
import { showMenu } from '@/store/overlays';

export function XArchiveRow() {
  const { t } = useTranslation();
  const { importXArchive, picking } = useTransfer();

  const askWhich = () =>
    showMenu({
      title: t('transfer.xArchive.action'),
      message: t('transfer.xArchive.explanation'),
      items: [
        {
          icon: 'albums',
          label: t('transfer.xArchive.both'),
          onPress: () => importXArchive('posts', 'likes'),
        },
        {
          icon: 'create',
          label: t('transfer.xArchive.posts'),
          hint: t('transfer.xArchive.postsHint'),
          onPress: () => importXArchive('posts'),
        },
        {
          icon: 'heart',
          label: t('transfer.xArchive.likes'),
          hint: t('transfer.xArchive.likesHint'),
          onPress: () => importXArchive('likes'),
        },
      ],
    });

  return (
    <Row
      icon="file-tray-full"
      label={t('transfer.xArchive.action')}
      hint={t('transfer.xArchive.hint')}
      trailing={picking ? <Spinner /> : undefined}
      onPress={askWhich}
    />
  );
}
