import type { Scene } from '../scene';

export const timelineScenes: Scene[] = [];
