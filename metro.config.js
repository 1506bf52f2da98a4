const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

function buildDirectoryPattern(relativePath) {
  const escapedPath = path.join(__dirname, relativePath).replace(/[^\w]/g, '\\$&');
  return new RegExp(`^${escapedPath}($|[/\\\\])`);
}

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  resolver: {
    // Metro neither crawls nor watches these: server/ holds a Python environment.
    blockList: ['server', '.output']
      .map(buildDirectoryPattern)
      .concat(defaultConfig.resolver.blockList),
  },
};

module.exports = mergeConfig(defaultConfig, config);
