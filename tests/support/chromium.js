const fs = require("node:fs");
const path = require("node:path");

const onPath = process.env.PATH.split(path.delimiter)
  .map((folder) => path.join(folder, "chromium"))
  .find((file) => fs.existsSync(file));

exports.launchOptions = { executablePath: process.env.CHROMIUM_PATH ?? onPath };
