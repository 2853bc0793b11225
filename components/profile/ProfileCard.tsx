import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '@/hooks/useAccount';
import { useGo } from '@/hooks/useGo';
import { readableLink } from '@/lib/post/addresses';
import type { Profile } from '@/lib/post/types';
import { formatCount } from '@/locales/format';
import { RichText } from '../post/RichText';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Picture } from '../ui/Picture';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

const COUNTS = ['postCount', 'followingCount', 'followerCount'] as const;

interface Props {
  profile: Profile;
  onOpenLink: (url: string) => unknown;
}

function Facts({ profile, onOpenLink }: Props) {
  const { t } = useTranslation();
  const { verified, isProtected, location, joinedAt, website } = profile;
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      {verified && (
        <Chip icon="checkmark-circle" tint="accent" label={t('insights.profile.verified')} />
      )}
      {isProtected && (
        <Chip icon="lock-closed" tint="warn" label={t('insights.profile.protected')} />
      )}
      {location !== null && <Chip icon="location" label={location} />}
      {joinedAt !== null && (
        <Chip icon="calendar" label={t('insights.profile.joined', { time: joinedAt })} />
      )}
      {website !== null && (
        <Tap
          role="link"
          label={null}
          onPress={() => onOpenLink(website)}
          className="-my-2 py-2 min-h-11 max-w-full flex-row items-center rounded-control"
        >
          <Chip icon="link" tint="accent" label={readableLink(website)} />
        </Tap>
      )}
    </View>
  );
}

function Counts({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-x-5 gap-y-3 border-t border-rule pt-4">
      {COUNTS.map((field) => (
        <View key={field} accessible className="grow items-start">
          <Text variant="figure">{formatCount(profile[field])}</Text>
          <Text variant="overline" tone="muted">
            {t(`insights.profile.counts.${field}`, { count: profile[field] })}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** The cover, and over its foot a card with who the account is. */
export function ProfileCard({ profile, onOpenLink }: Props) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const go = useGo();
  const { handle, bio } = profile;
  return (
    <View testID="profile-card">
      <Picture uri={profile.bannerUrl} className="h-44 w-full rounded-panel bg-accent-pale" />
      <View className="-mt-16 w-full max-w-2xl self-center px-1.5">
        <Card className="gap-3.5 px-4 py-5">
          <View className="-mt-14 flex-row flex-wrap items-end justify-between gap-2">
            <View className="-ms-1 rounded-[36px] bg-card p-1">
              <Avatar uri={profile.avatarUrl} size="large" />
            </View>
            {profile.id !== user.id && (
              <Button
                compact
                icon="mail"
                label={t('insights.profile.message')}
                onPress={() => go('NewConversation', { handle })}
              />
            )}
          </View>
          <View className="items-start">
            <Text role="heading" aria-level={2} variant="figure" className="max-w-full">
              {profile.name}
            </Text>
            <Text variant="strong" tone="accent" direction="ltr" className="max-w-full">
              {`@${handle}`}
            </Text>
          </View>
          {bio !== '' && <RichText text={bio} entities={profile.bioEntities} />}
          <Facts profile={profile} onOpenLink={onOpenLink} />
          <Counts profile={profile} />
        </Card>
      </View>
    </View>
  );
}
