// scripts/build-web.js sets a stand-in for the folder that the build is served from.
module.exports = ({ config }) => ({
  ...config,
  experiments: { baseUrl: process.env.WEB_BASE_URL },
});
