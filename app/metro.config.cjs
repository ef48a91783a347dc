const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The app imports rules/, which lies beside it.
config.watchFolders.push(path.join(__dirname, "../rules"));

if (process.env.QUITTANCE_API === "memory") {
  const memoryApi = path.join(__dirname, "../dev/memoryApi");
  config.watchFolders.push(path.dirname(memoryApi));
  config.resolver.resolveRequest = (context, name, platform) =>
    context.resolveRequest(
      context,
      name.endsWith("/api/transport") ? path.join(memoryApi, "transport.js") : name,
      platform,
    );
}

module.exports = config;
