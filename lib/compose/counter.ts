import parseTweet from 'twitter-text/dist/parseTweet';

export const POST_LIMIT = 280;

/** By the network's weights: a link counts 23, an emoji or a CJK character 2. */
export const charactersLeft = (text: string) => POST_LIMIT - parseTweet(text).weightedLength;
