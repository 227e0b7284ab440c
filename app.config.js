module.exports = ({ config }) => ({
  ...config,
  // scripts/build-web.js sets a stand-in for the folder that the build is served from.
  experiments: { ...config.experiments, baseUrl: process.env.WEB_BASE_URL },
  // bench/run.js builds a blank app from other routes.
  extra: { router: { root: process.env.ROUTES_FOLDER } },
});
