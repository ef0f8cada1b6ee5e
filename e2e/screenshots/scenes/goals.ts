import type { Scene } from '../scene';

export const goalsScenes: Scene[] = [];
