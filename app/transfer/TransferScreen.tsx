import { useTranslation } from 'react-i18next';
import { BackupSection } from '@/components/transfer/BackupSection';
import { BookmarksRow } from '@/components/transfer/BookmarksRow';
import { JobReport } from '@/components/transfer/JobReport';
import { LinkForm } from '@/components/transfer/LinkForm';
import { XArchiveRow } from '@/components/transfer/XArchiveRow';
import { Body } from '@/components/ui/Body';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useTransferJob } from '@/hooks/useTransfer';

export default function TransferScreen({ collection }: { collection?: string }) {
  const { t } = useTranslation();
  const { job, ...actions } = useTransferJob();
  return (
    <Screen title={t('transfer.title')} subtitle={t('transfer.subtitle')}>
      {job ? (
        <Body key="job">
          <JobReport job={job} {...actions} />
        </Body>
      ) : (
        <Body key="choices">
          <BackupSection collectionId={collection} />
          <Section title={t('transfer.import.section')} note={t('transfer.import.note')}>
            <BookmarksRow />
            <XArchiveRow />
          </Section>
          <Section title={t('transfer.link.section')}>
            <LinkForm />
          </Section>
        </Body>
      )}
    </Screen>
  );
}
