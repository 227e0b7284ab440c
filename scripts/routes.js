const path = require("node:path");

const isScreen = (file) => path.extname(file) !== "" && !/^[_+.]/.test(path.basename(file));

function routeOf(file) {
  const route = `/${file.replaceAll(path.sep, "/")}`
    .replaceAll(/\/\([\w-]+\)/g, "")
    .replace(/(\/index)?\.js$/, "");
  if (!/^(\/[\w-]+)*$/.test(route)) throw new Error(`app/${file} has no fixed address for a page.`);
  return route;
}

/** The address of each screen among the files of app/. The front page's is "". */
exports.routesOf = (files) => files.filter(isScreen).map(routeOf);
