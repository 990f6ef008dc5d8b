export * from './cached-responses';
export * from './field-work';
export * from './portfolio';
export * from './queue';
export * from './review-items';
export * from './routes';
