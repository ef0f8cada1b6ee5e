import type { Scene } from '../scene';

export const transactionsScenes: Scene[] = [];
