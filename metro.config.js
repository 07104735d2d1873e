const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const ignoredDirectories = ['server', 'build'].map(name => path.join(__dirname, name, path.sep));

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: ignoredDirectories.map(
      directory => new RegExp(`^${directory.replace(/\W/g, '\\$&')}`),
    ),
  },
});
