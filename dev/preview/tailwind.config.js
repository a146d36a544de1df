const mobileConfig = require("@gravelnote/mobile/tailwind.config");

module.exports = mobileConfig;
