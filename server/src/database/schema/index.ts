export * from './field-work.js';
export * from './portfolio.js';
export * from './routes.js';
export * from './users.js';
