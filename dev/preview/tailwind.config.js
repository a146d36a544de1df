const path = require("node:path");

const mobileConfig = require("@gravelnote/mobile/tailwind.config");

module.exports = { ...mobileConfig, content: [...mobileConfig.content, path.join(__dirname, "src/**/*.tsx")] };
