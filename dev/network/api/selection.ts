import { invalid } from './problems';

export type Query = Record<string, string | undefined>;
export type Subject = 'posts' | 'users' | 'messages';

const POST_FIELDS = `article attachments card_uri community_id context_annotations conversation_id
  created_at display_text_range edit_controls entities geo id lang media_metadata possibly_sensitive
  public_metrics reply_settings scopes source text withheld`;
const POST_EXPANSIONS = `attachments.media_keys attachments.poll_ids author_id
  entities.mentions.username geo.place_id in_reply_to_user_id`;
const MESSAGE_FIELDS = 'attachments created_at dm_conversation_id entities event_type id text';
const MESSAGE_EXPANSIONS = 'attachments.media_keys participant_ids sender_id';
const USER_FIELDS = `connection_status created_at description entities id location name
  profile_banner_url profile_image_url protected public_metrics receives_your_dm subscription_type
  url username verified verified_type withheld`;
const MEDIA_FIELDS = `alt_text duration_ms height media_key preview_image_url public_metrics type url
  variants width`;
const PLACE_FIELDS = 'contained_within country country_code full_name geo id name place_type';

/** X has two sets of names, and answers in the set that the request used. */
const VOCABULARIES = {
  tweet: {
    repostCount: 'retweet_count',
    reference: 'referenced_tweets.id',
    postFields: `${POST_FIELDS} author_id edit_history_tweet_ids in_reply_to_user_id note_tweet
      referenced_tweets`,
    messageFields: `${MESSAGE_FIELDS} participant_ids referenced_tweets sender_id`,
    expansions: {
      posts: `${POST_EXPANSIONS} edit_history_tweet_ids referenced_tweets.id
        referenced_tweets.id.attachments.media_keys referenced_tweets.id.author_id`,
      users: 'pinned_tweet_id',
      messages: `${MESSAGE_EXPANSIONS} referenced_tweets.id`,
    },
  },
  post: {
    repostCount: 'repost_count',
    reference: 'referenced_posts',
    postFields: `${POST_FIELDS} note_post`,
    messageFields: MESSAGE_FIELDS,
    expansions: {
      posts: `${POST_EXPANSIONS} edit_history_post_ids referenced_posts`,
      users: 'pinned_post_id',
      messages: `${MESSAGE_EXPANSIONS} referenced_posts`,
    },
  },
};

const COMMON_PARAMETERS = ['expansions', 'tweet.fields', 'post.fields', 'user.fields'];

export const SELECTION_PARAMETERS: Record<Subject, string[]> = {
  posts: [...COMMON_PARAMETERS, 'media.fields', 'place.fields', 'poll.fields'],
  users: COMMON_PARAMETERS,
  messages: [...COMMON_PARAMETERS, 'media.fields', 'dm_event.fields'],
};

/** Reads a comma-separated parameter, and refuses a value that is not among `choices`. */
export function readChoices(query: Query, name: string, choices: string): string[] {
  const allowed = choices.split(/\s+/);
  const values = query[name]?.split(',') ?? [];
  const wrong = values.find((value) => !allowed.includes(value));
  if (wrong === undefined) return values;
  throw invalid(
    `The \`${name}\` query parameter value [${wrong}] is not one of [${allowed.join(',')}]`,
    { [name]: values },
  );
}

export type Selection = ReturnType<typeof readSelection>;

/** The fields and expansions that a request asks for. */
export function readSelection(query: Query, subject: Subject) {
  const usesNewNames = 'post.fields' in query || /_post/.test(query.expansions ?? '');
  if (usesNewNames && 'tweet.fields' in query) {
    throw invalid('The `tweet.fields` query parameter cannot be mixed with the post names');
  }
  const noun = usesNewNames ? 'post' : 'tweet';
  const words = VOCABULARIES[noun];
  const expansions = readChoices(query, 'expansions', words.expansions[subject]);
  // An expansion brings along the field that it starts from.
  const implied = expansions.map((path) => path.replace(/\..*/, ''));
  return {
    noun,
    repostCount: words.repostCount,
    reference: words.reference,
    expansions,
    post: [
      ...['id', 'text', `edit_history_${noun}_ids`],
      ...readChoices(query, `${noun}.fields`, words.postFields),
      ...implied,
      ...(expansions.includes('referenced_tweets.id.author_id') ? ['author_id'] : []),
    ],
    message: [
      ...['id', 'text', 'event_type'],
      ...readChoices(query, 'dm_event.fields', words.messageFields),
      ...implied,
    ],
    user: ['id', 'name', 'username', ...readChoices(query, 'user.fields', USER_FIELDS)],
    media: ['media_key', 'type', ...readChoices(query, 'media.fields', MEDIA_FIELDS)],
    place: ['id', 'full_name', ...readChoices(query, 'place.fields', PLACE_FIELDS)],
  };
}
