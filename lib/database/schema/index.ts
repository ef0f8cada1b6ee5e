export * from './assistant';
export * from './journal';
export * from './money';
export * from './settings';
export * from './sync';
