import { HOUR, MINUTE } from '@/lib/time';
import type { Scene } from '../pictures/scenes';
import { addGroup, addMessage } from '../world/messages';
import type { World } from '../world/types';
import { photoOf } from './voice';

interface Conversation {
  members: [string, string, ...string[]];
  hoursAgo: number;
  messages: [from: string, text: string, scene?: Scene][];
}

const CONVERSATIONS: Conversation[] = [
  {
    members: ['wren', 'odile_clay'],
    hoursAgo: 27,
    messages: [
      ['wren', 'Could I order a vase for my sister? She likes green and distrusts symmetry.'],
      ['odile_clay', 'My ideal customer. There is a firing tonight, so cross your fingers.'],
      ['wren', 'Everything is crossed.'],
    ],
  },
  {
    members: ['wren', 'odile_clay'],
    hoursAgo: 0.3,
    messages: [
      ['odile_clay', 'Still warm!', 'pots'],
      ['odile_clay', 'You get first pick. Which one is hers?'],
    ],
  },
  {
    members: ['callum_birds', 'wren', 'ingrid_uphill', 'bea_grows'],
    hoursAgo: 2,
    messages: [
      [
        'callum_birds',
        'Saturday: high tide is 9:40, so the sea wall at 9? Route here https://estuary.example.net/sea-wall',
      ],
      ['ingrid_uphill', 'I land on Friday! Is there a hill?'],
      ['callum_birds', 'There is a step.'],
      ['wren', 'I will bring the flask & the second sandwich.'],
      ['bea_grows', 'I shall bring a cake and take the register.'],
    ],
  },
  {
    members: ['wren', 'priya_builds'],
    hoursAgo: 20,
    messages: [
      ['wren', 'It says my map “does not live long enough”. Is that a threat?'],
      ['priya_builds', 'More of a concern. Return the String, not the &str.'],
      ['wren', 'It compiled. I feel like I have been knighted.'],
      ['priya_builds', 'One of us 🦀'],
    ],
  },
  {
    members: ['wren', 'camille_toits'],
    hoursAgo: 52,
    messages: [
      [
        'camille_toits',
        'For your chapter on Paris. There are footpaths up here too, you know.',
        'paris',
      ],
      ['wren', 'May I quote you? And is there a handrail?'],
      ['camille_toits', 'Yes, and no.'],
    ],
  },
  {
    members: ['wren', 'layla_q'],
    hoursAgo: 98,
    messages: [
      ['wren', 'Is there an Arabic saying about choosing a road?'],
      ['layla_q', 'الرفيق قبل الطريق'],
      ['layla_q', '“The companion before the road.” It rhymes, which is how you know it is true.'],
      ['wren', 'That is chapter nine sorted. Thank you!'],
    ],
  },
  {
    members: ['wren', 'tomas_roasts'],
    hoursAgo: 170,
    messages: [
      ['tomas_roasts', 'Your beans left today. Let them rest a week. I know you will not.'],
      ['wren', 'I will let them rest in the cup.'],
    ],
  },
  {
    members: ['sam', 'skerry_light'],
    hoursAgo: 5,
    messages: [
      ['sam', 'Could I come out and record the foghorn?'],
      [
        'skerry_light',
        'You can probably record it from where you are. But yes. Bring a tin opener.',
      ],
    ],
  },
];

export function addConversations(world: World) {
  for (const { members, hoursAgo, messages } of CONVERSATIONS) {
    const start = world.now() - hoursAgo * HOUR;
    const conversationId = members.length > 2 ? addGroup(world, members, start) : undefined;
    messages.forEach(([from, text, scene], index) => {
      const to = members.find((member) => member !== from);
      const at = start + index * 3 * MINUTE;
      addMessage(world, { from, to, conversationId, text, at, photo: scene && photoOf(scene) });
    });
  }
}
