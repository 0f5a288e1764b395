const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// Each new screenshot would start a refresh, whose indicator would show in the next one.
config.resolver.blockList = [config.resolver.blockList, /screenshots[\\/].*\.png$/].flat();

module.exports = config;
