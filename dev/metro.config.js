require('../scripts/polyfillNode')
const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')

module.exports = {
	...getDefaultConfig(__dirname),
	watchFolders: ['src', 'assets', 'node_modules'].map((name) =>
		path.resolve(__dirname, '..', name),
	),
}
