const { join } = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const release = require("../metro.config");

const config = getDefaultConfig(__dirname);
config.watchFolders = [join(__dirname, "..")];
config.resolver.assetExts.push("wasm");
config.transformer.getTransformOptions = release.transformer.getTransformOptions;

module.exports = config;
