import type { Line } from './voice';

export interface Story {
  by: string;
  /** Minutes before now. */
  ago: number;
  line: Line;
  lang?: string;
  /** The text that an edit replaces it with. */
  edit?: string;
  video?: boolean;
  sensitive?: boolean;
  deleted?: boolean;
  place?: keyof typeof PLACES;
  bookmarked?: boolean;
  replies?: Story[];
  quotes?: Story[];
  reposts?: { by: string; ago: number }[];
}

export const PLACES = {
  paris: {
    name: 'Paris',
    fullName: 'Paris, France',
    countryCode: 'FR',
    latitude: 48.857,
    longitude: 2.352,
  },
  porto: {
    name: 'Porto',
    fullName: 'Porto, Portugal',
    countryCode: 'PT',
    latitude: 41.15,
    longitude: -8.61,
  },
  london: {
    name: 'London',
    fullName: 'London, England',
    countryCode: 'GB',
    latitude: 51.507,
    longitude: -0.128,
  },
};

/** The last few hours, which a newcomer reads first. */
export const FRONT_PAGE: Story[] = [
  {
    by: 'camille_toits',
    ago: 3,
    lang: 'en',
    place: 'paris',
    line: [
      'Eleven years of mending roofs in #Paris, and I still put the hammer down for this.',
      'paris',
    ],
    replies: [
      {
        by: 'theo_closed',
        ago: 2,
        line: 'Third window from the left is my dentist. He has never looked so good.',
        replies: [{ by: 'zara_keys', ago: 1, line: 'Worth a filling, for that view.' }],
      },
      { by: 'anjali_chai', ago: 1, line: 'Keeping this one for a grey day.' },
    ],
    quotes: [{ by: 'zara_keys', ago: 2, line: 'I have chosen the wrong career.' }],
  },
  {
    by: 'marginalia_shop',
    ago: 7,
    bookmarked: true,
    line: 'Found in a 1962 cookbook, beside the lemon cake: “Made this the day he came home.” Write in your books. Someone will be so glad you did.',
    replies: [{ by: 'anjali_chai', ago: 5, line: 'Well, now we all need the recipe.' }],
    quotes: [
      {
        by: 'theo_closed',
        ago: 4,
        line: 'Seven words, and a better novel than the one I am reading.',
      },
    ],
  },
  {
    by: 'priya_builds',
    ago: 12,
    line: 'Made it 40× faster by deleting the part I was proudest of. There is a lesson here and I refuse to learn it. #rust',
    replies: [
      {
        by: 'dmitri_k',
        ago: 9,
        line: 'Was it the lock-free queue? It is always the lock-free queue.',
      },
    ],
  },
  {
    by: 'tomas_roasts',
    ago: 18,
    place: 'porto',
    line: [
      'First cup from the new harvest. Apricot, brown sugar, and a strong feeling that things will be fine. #coffee',
      'coffee',
    ],
  },
  {
    by: 'skerry_light',
    ago: 95,
    line: 'Wind dropped. Sea flat. Every star accounted for.',
    quotes: [
      {
        by: 'amara_looks_up',
        ago: 24,
        line: 'Twenty years of sky surveys, and the lighthouse has scooped us.',
      },
    ],
  },
  {
    by: 'odile_clay',
    ago: 31,
    bookmarked: true,
    line: [
      'Opened the #kiln with my eyes half shut. Everything survived, even the tiles.',
      'pots',
      'tiles',
    ],
  },
  {
    by: 'haru_sanpo',
    ago: 38,
    lang: 'ja',
    line: '一駅手前で降りて歩いた。東京は、急がない人にだけ見せる顔がある。 #散歩',
  },
  {
    by: 'bea_grows',
    ago: 44,
    line: 'The robin supervised for three hours and contributed nothing. I see a future for him in management.',
    quotes: [
      {
        by: 'callum_birds',
        ago: 41,
        line: ['He has asked me to circulate his headshot. #birds', 'robin'],
      },
    ],
  },
  {
    by: 'layla_q',
    ago: 52,
    lang: 'ar',
    line: 'أحتفظ بدفتر للجمل الجميلة، كما تحتفظ جدتي بالبذور.',
  },
  {
    by: 'zara_keys',
    ago: 130,
    line: 'The web forgets faster than you think. I checked my bookmarks from ten years ago, and a third are gone. Keep a copy of what you love. https://zara.example.net/link-rot',
    bookmarked: true,
    reposts: [{ by: 'jonas_kerns', ago: 58 }],
  },
  {
    by: 'skerry_light',
    ago: 66,
    video: true,
    line: 'Four seconds of the sea, for anyone who is in a meeting.',
  },
  {
    by: 'ingrid_uphill',
    ago: 74,
    line: [
      'Four days, 92 km, one pair of dry socks kept purely for morale.',
      'mountains',
      'night',
      'sea',
      'coffee',
    ],
  },
  {
    by: 'wren',
    ago: 125,
    line: 'For the book: what is the shortest walk that ever changed your mind about something?',
    replies: [
      {
        by: 'bea_grows',
        ago: 118,
        line: 'Up the aisle, 1975. Changed it back by the vestry, and we had 44 good years.',
        replies: [{ by: 'wren', ago: 110, line: 'Bea, that is the epigraph.' }],
      },
      { by: 'priya_builds', ago: 102, line: 'Desk to kettle. Solves about 80% of my bugs.' },
      { by: 'theo_closed', ago: 88, line: 'Across the ward, after the operation. Eleven steps.' },
    ],
  },
  {
    by: 'priya_builds',
    ago: 160,
    bookmarked: true,
    line: [
      'How we lost 300 ms on every request for two years, a short thread. It begins, as these things do, with a flame graph. #rust 1/3',
      'flameGraph',
    ],
    replies: [
      {
        by: 'priya_builds',
        ago: 158,
        line: 'That wide bar formats a debug message. A lovely, thorough message, handed to a logger that was switched off. 2/3',
        replies: [
          {
            by: 'priya_builds',
            ago: 156,
            line: 'The fix was one line. Finding it took a new colleague who did not know that the service was “just slow”. Hire people who do not know things yet. 3/3',
          },
          { by: 'seoyeon_dev', ago: 140, line: 'Quietly opening our own logger in another tab.' },
        ],
      },
    ],
  },
  {
    by: 'amara_looks_up',
    ago: 185,
    bookmarked: true,
    line: 'We keep the old observers’ logbooks in a cupboard under the stairs, and on cloudy nights I read them.\n\nThe measurements were superseded long ago. What lasts is everything they were not supposed to write down: that the cocoa was burnt, that a daughter had been born, that a jackal sat in the road and would not move. One man drew the same thorn tree every night for a year.\n\nNone of them thought the margin was the important part. I have started keeping a margin of my own. Tonight’s says: clear, cold, happy.',
  },
  {
    by: 'jonas_kerns',
    ago: 205,
    line: 'Proofreading is a dying rat.',
    edit: 'Proofreading is a dying art. (Thank you, all 31 of you.)',
  },
  {
    by: 'marginalia_shop',
    ago: 220,
    line: '@wren your 1908 guide to the drove roads has come in. It smells tremendous. https://marginalia.example.com/orders',
  },
  {
    by: 'mateo_hornea',
    ago: 240,
    lang: 'es',
    line: 'Harina, agua, sal y tiempo. El único caro es el último. #pan',
  },
  {
    by: 'bea_grows',
    ago: 260,
    sensitive: true,
    line: ['Covered, for the sake of other gardeners: this is all bindweed.', 'leaves'],
  },
  {
    by: 'theo_closed',
    ago: 290,
    deleted: true,
    line: 'All gulls are the same.',
    replies: [
      { by: 'callum_birds', ago: 280, line: 'I am going to give you a chance to delete this.' },
    ],
  },
  {
    by: 'quiet_rosa',
    ago: 310,
    line: 'The teapot arrived!',
    replies: [
      {
        by: 'odile_clay',
        ago: 300,
        line: 'So glad it got there in one piece. Warm it first, and it will outlive us both.',
      },
    ],
  },
  {
    by: 'dmitri_k',
    ago: 150,
    lang: 'ru',
    line: 'Скомпилировалось с первого раза. Сижу и не доверяю. #rust',
  },
  {
    by: 'seoyeon_dev',
    ago: 330,
    lang: 'ko',
    line: '커피 머신 펌웨어를 #rust 로 다시 짰다. 이제 커피가 메모리 안전하다.',
    reposts: [{ by: 'priya_builds', ago: 320 }],
  },
  {
    by: 'anjali_chai',
    ago: 350,
    lang: 'hi',
    line: 'खिड़की वाली सीट, कुल्हड़ की चाय और आधी पढ़ी किताब। ट्रेन लेट है, कोई शिकायत नहीं।',
    reposts: [{ by: 'marginalia_shop', ago: 340 }],
  },
  {
    by: 'zara_keys',
    ago: 400,
    place: 'london',
    line: 'Coffee in London, lunch in Paris, and the whole way I read about #rust lifetimes. Trains are wasted on me.',
  },
  {
    by: 'theo_closed',
    ago: 480,
    place: 'paris',
    line: 'The best coffee in Paris is whichever one you drink standing up, out of the rain.',
  },
];
