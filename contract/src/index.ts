export * from './chains';
export * from './errors';
export * from './foldText';
export * from './geometry';
export * from './places';
export * from './recognition';
export * from './route';
