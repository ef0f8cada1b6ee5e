import type { Scene } from '../scene';

export const insightsScenes: Scene[] = [];
