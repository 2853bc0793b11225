import type { NewUser } from '../../world/users';

/** People whom no test login follows. They turn up in replies, quotes and searches. */
export const STRANGERS: NewUser[] = [
  {
    handle: 'dmitri_k',
    name: 'Дмитрий Ковалёв',
    bio: 'Компиляторы и велосипеды.',
    followers: 1900,
    look: ['fair', 'brown', 'short'],
  },
  {
    handle: 'seoyeon_dev',
    name: '김서연',
    bio: '임베디드 개발자. 커피로 동작합니다.',
    followers: 2700,
    look: ['fair', 'black', 'long'],
  },
  {
    handle: 'anjali_chai',
    name: 'अंजलि वर्मा',
    bio: 'चाय, किताबें और रेलगाड़ियाँ।',
    followers: 1500,
    look: ['tan', 'black', 'bun'],
  },
  {
    handle: 'theo_closed',
    name: 'Theo Brandt',
    bio: 'My inbox is closed. Try shouting.',
    followers: 640,
    inbox: 'closed',
    look: ['olive', 'grey', 'beard'],
  },
  {
    handle: 'zara_keys',
    name: 'Zara Malik',
    bio: 'Encrypted chats only, please.',
    followers: 3300,
    inbox: 'encrypted',
    look: ['tan', 'brown', 'curls'],
  },
  {
    handle: 'quiet_rosa',
    name: 'Rosa Lindgren',
    bio: 'Friends only.',
    followers: 48,
    protected: true,
    look: ['fair', 'blond', 'bun'],
  },
  { handle: 'free_watches', name: 'Free Watches', suspended: true },
];
