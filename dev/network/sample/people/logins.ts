import { LOGINS } from '../../world/logins';
import type { Voice } from '../voice';

export const MAIN_LOGIN: Voice = {
  profile: {
    handle: LOGINS.full.handle,
    bio: 'Writing a book about footpaths, at walking pace. Maps, margins, #coffee.',
    location: 'Bristol',
    website: 'https://wren.example.com',
    followers: 2140,
    look: ['fair', 'red', 'bob'],
    scene: 'mountains',
  },
  hours: [7, 8, 8, 9, 12, 13, 13, 17, 19, 20, 21, 21, 21, 22, 22, 22, 23],
  lines: [
    'A footpath is the oldest kind of recommendation.',
    'Wrote 900 words, kept 40. They are a very good 40. #writing',
    ['The map said “viewpoint”, and for once the map was underselling it. #walking', 'mountains'],
    'My notebook from March says only “the thing about gates!!” I would give a lot to know.',
    'Every shortcut across a lawn is a small, polite referendum. #maps',
    'New essay, on the paths that exist only because one person keeps walking them: https://wren.example.com/one-walker #writing',
    'Learning #rust to draw my own maps. The compiler is the most attentive editor I have ever had.',
    ['Chapter four is being held together by this. #coffee', 'coffee'],
    'Asked a farmer for directions and got his whole life. Missed the train. Better chapter.',
    'Rereading is the only way to find out what you have been up to since. #books',
    'Field names on the 1840 tithe map: Long Acre, Great Meadow, Little Meadow, Disappointment. #maps',
    ['Walked across Paris in a day, north to south, on two crêpes. #paris #walking', 'paris'],
    'The library has given me the desk by the radiator. I have peaked.',
    'Waterproof is a feeling, and it lasts about two hours.',
    'My editor has circled “liminal” and written “you promised”.',
    ['Arranged the to-read pile by colour so it looks like a decision. #books', 'books'],
    'Nobody has ever regretted bringing the second sandwich.',
    'You can lose a whole evening laying old maps over new ones, and I recommend it: https://maps.example.org/overlay #maps',
    'Overheard on the bus: “It’s not a long way, it’s just far.”',
    'Bench plaque: “For Arthur, who hated this view.” Sat with him a while.',
    ['Ran out of land. Good place to end a chapter. #walking', 'sea'],
    'I keep a diary so that I can be surprised by my own opinions later.',
    'A parcel from @marginalia_shop and beans from @tomas_roasts in the same post. Cancel everything.',
    'Spent the day on the sea wall with @callum_birds, who can identify a dot. #birds',
    'The index is the only part of a book that tells the truth about it. #books',
    'Three wrong turnings today, and two of them are going in the guide as improvements.',
    'First proofs of the map labels from @jonas_kerns. Even the bogs look distinguished. #maps',
    ['Missed the last bus and was compensated.', 'night'],
    'A deadline is just a stile. Undignified, but you do end up in the next field. #writing',
    'Notes from a month of walking the same mile every day: https://wren.example.com/same-mile #walking',
  ],
  habits: [
    '{5-21} km along {the towpath|the old railway|the drove road|the estuary|a sunken lane|the ridge}. {Mud to the knee|One suspicious bull|Pub shut|Excellent gate|Lost twice|Rain from below, somehow}. #walking',
    'Chapter {2-11}: {200-1400} words {added|cut|moved and moved back}. {It may be turning into a book|The middle still sags|Found the real first line|Rewarding myself with toast}. #writing',
    '{20-140} pages into {a history of hedges|a polar diary|a novel about a lock keeper|the letters of a mapmaker}, and {already rationing it|the pencil is blunt|I have missed my stop|dinner can wait}. #books',
    [
      '{Flask|Boots off|Notebook out|Last of the flapjack} at kilometre {4-18}. {Not a soul about|In no hurry|This will do}. #walking',
      'mountains',
    ],
    'Footnotes no. {10-80} is out: {stiles|holloways|ferry crossings|milestones|coffin roads}, {a good flask|a bad map|three kinds of mud} and your letters. https://wren.example.com/footnotes',
  ],
  replies: [],
};

const occasional = (profile: Voice['profile'], lines: Voice['lines']): Voice => ({
  profile,
  lines,
  hours: [8, 12, 18, 21],
  habits: [],
  replies: [],
});

export const OTHER_LOGINS = [
  occasional(
    {
      handle: LOGINS.selfServe.handle,
      bio: 'Sound engineer. Here to read.',
      followers: 310,
      look: ['deep', 'black', 'beard'],
    },
    [
      'Recorded four minutes of an empty church. Best thing I have made all year.',
      'It is always the cable.',
      ['Took the microphones to the seaside.', 'sea'],
    ],
  ),
  occasional(
    {
      handle: LOGINS.noMessages.handle,
      bio: 'Architect of small buildings. Send a postcard.',
      followers: 860,
      look: ['tan', 'brown', 'bun'],
    },
    [
      'Every house needs one window that is only for the cat.',
      ['The client said “something quiet for the hall floor”.', 'tiles'],
      'Designed a bus shelter. Went to see it in the rain. Six dry people. Bliss.',
    ],
  ),
  occasional(
    {
      handle: LOGINS.fivePosts.handle,
      bio: 'New here.',
      followers: 12,
      look: ['deep', 'black', 'short'],
    },
    [
      'Hello. I was told there would be lighthouses.',
      'Second post. Pacing myself.',
      ['Made this at home and had to tell someone. #coffee', 'coffee'],
      'How does everyone here know so much about mud?',
      'Five posts in. I think that is enough for now.',
    ],
  ),
];
