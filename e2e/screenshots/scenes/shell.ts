import type { Scene } from '../scene';

export const shellScenes: Scene[] = [];
