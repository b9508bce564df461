const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const repositoryRoot = path.resolve(__dirname, "..");
const config = getDefaultConfig(__dirname);

config.watchFolders = [repositoryRoot];
config.resolver.blockList = [...config.resolver.blockList, /[\\/]server[\\/]target[\\/].*/];
// expo-sqlite's browser build is a WebAssembly module.
config.resolver.assetExts.push("wasm");

module.exports = config;
