// The counter alone is half the size of the whole package, which ships no types.
declare module 'twitter-text/dist/parseTweet' {
  export default function parseTweet(text: string): { weightedLength: number };
}
