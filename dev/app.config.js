const path = require("node:path");
const { expo } = require("../app.json");

// Only fields without relative paths apply to a second project root.
const { name, slug, version, scheme, orientation, userInterfaceStyle, experiments } = expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  experiments,
  platforms: ["ios", "android", "web"],
  web: { favicon: path.resolve(__dirname, "..", expo.icon) },
};
