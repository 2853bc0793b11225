import type { World } from '../world/types';
import { generateConversations, generatePosts } from './generated';

export function fillSampleWorld(world: World, seed: number) {
  generatePosts(world, 1000, { seed });
  generateConversations(world, 6, { seed });
}
