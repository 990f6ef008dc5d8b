const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

// These hold no app code, and crawling the server's packages slows every start.
const IGNORED_DIRECTORIES = ['server', '.dev', 'dist', 'test-results'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory).replace(/\W/g, '\\$&');

  return new RegExp(`^${prefix}($|[/\\\\])`);
}

// Expo's development server calls this on every reload, and Node 20 lacks it.
Promise.withResolvers ??= () => {
  const resolvers = {};
  const promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }));

  return { promise, ...resolvers };
};

const config = getDefaultConfig(__dirname);

config.resolver.blockList.push(...IGNORED_DIRECTORIES.map(createDirectoryPattern));

module.exports = config;
