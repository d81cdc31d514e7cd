const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// `src` and `node_modules` are outside this project root.
config.watchFolders = [path.resolve(__dirname, '..')];

/**
 * A package's dynamic `import()` requests `/../node_modules/….bundle`, and HTTP clients drop the `..`.
 * `bundleEntry` gives Metro the intended path.
 */
function restorePackageBundlePath(url) {
  const bundlePath = url.match(/\/node_modules\/[^?]+\.bundle(?=\?)/)?.[0];
  return bundlePath ? `${url}&bundleEntry=..${bundlePath}` : url;
}

const rewriteExpoUrl = config.server.rewriteRequestUrl;
config.server.rewriteRequestUrl = (url) => restorePackageBundlePath(rewriteExpoUrl(url));

module.exports = config;
