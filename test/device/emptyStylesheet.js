// Jest has no CSS pipeline; styles are checked in Chromium.
module.exports = {};
