import { useState } from 'react';

class Player extends globalThis.expo.EventEmitter {
  status = 'readyToPlay';
  playing = false;

  play() {
    this.playing = true;
  }
}

export function useVideoPlayer(source, setUp) {
  const [player] = useState(() => {
    const created = Object.assign(new Player(), { source });
    setUp?.(created);
    return created;
  });
  return player;
}

export const VideoView = 'VideoView';
