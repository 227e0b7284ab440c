/** Its source is copied into every page of the web build, so it can use nothing outside itself. */
exports.startPage = (route, parts) => {
  // The folder is the page's own address less its route.
  const end = location.pathname.search(
    route ? `${route}(/|/index.html|.html)?$` : "/(index.html)?$",
  );
  const folder = location.pathname.slice(0, Math.max(end, 0));
  const addToHead = (tag, fields) =>
    document.head.append(Object.assign(document.createElement(tag), fields));

  async function keepOffline({ serviceWorker }) {
    // Another app on the origin may have cleared the caches. A worker refills them only as it
    // is installed, which a new address brings about.
    const kept = await caches.match(`${folder}/icon-maskable.png`, { ignoreSearch: true });
    const anew = serviceWorker.controller && !kept ? `?${Date.now()}` : "";
    const registration = await serviceWorker.register(`${folder}/sw.js${anew}`);
    await registration.update();
  }
  // It fails with no network, and on plain http, which has no worker. Either way the app runs.
  const refresh = () => document.hidden || keepOffline(navigator).catch(() => {});

  function install() {
    addToHead("link", { rel: "manifest", href: `${folder}/manifest.json` });
    addToHead("link", { rel: "apple-touch-icon", href: `${folder}/icon-192.png` });
    refresh();
    // A phone's tab stays open for weeks.
    document.addEventListener("visibilitychange", refresh);
    // Firefox would put the question to the pupil. Other browsers decide by themselves.
    if (!navigator.userAgent.includes("Firefox")) navigator.storage?.persist?.();
  }

  window.appFolder = folder;
  for (const part of parts) {
    addToHead("script", { src: folder + part, async: false, fetchPriority: "high" });
  }
  // The wait leaves the network and the processor to the first screen.
  addEventListener("load", () => setTimeout(install, 1000));
  // The front page goes straight to Practice, and saves the render that app/index.js would take.
  if (end >= 0) history.replaceState(null, "", folder + (route || "/practice") + location.search);
};
