const { once } = require("node:events");
const http = require("node:http");
const handler = require("serve-handler");

/** Serves a folder on a free local port, as the plainest static server would. */
exports.serveFolder = async (folder) => {
  const server = http.createServer((request, response) =>
    handler(request, response, { public: folder }),
  );
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
};
