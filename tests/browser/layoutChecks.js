// These functions run inside the page.

/** Doubles text the way a phone's text size setting does. Icons keep their size. */
exports.doubleText = () => {
  const fresh = [...document.querySelectorAll("[dir=auto], span, input, textarea")]
    .filter((element) => !element.dataset.doubled)
    .map((element) => {
      const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
      return { element, fontSize, lineHeight, fontFamily };
    })
    .filter(
      ({ element, fontFamily }) =>
        !/ionicons/.test(fontFamily) && element.matches(":not(:empty), input, textarea"),
    );
  for (const { element, fontSize, lineHeight } of fresh) {
    if (element.parentElement.dataset.doubled === "earlier") continue;
    element.dataset.doubled = "now";
    element.style.fontSize = `${parseFloat(fontSize) * 2}px`;
    if (lineHeight !== "normal") element.style.lineHeight = `${parseFloat(lineHeight) * 2}px`;
  }
  for (const { element } of fresh) element.dataset.doubled = "earlier";
};

/** Text that is cut off or overlaps other text, and controls too small or hidden but reachable. */
exports.findLayoutFaults = () => {
  const isShown = (element) => element.checkVisibility() && !element.closest("[aria-hidden=true]");
  const scrollerOf = (element) => {
    let parent = element.parentElement;
    while (parent && getComputedStyle(parent).overflowY !== "auto") parent = parent.parentElement;
    return parent;
  };
  const faults = [];

  const texts = [...document.querySelectorAll("div[dir=auto], h1, h2")]
    .filter((element) => isShown(element) && element.textContent)
    .map((element) => ({
      element,
      box: element.getBoundingClientRect(),
      pane: scrollerOf(element),
    }));
  texts.forEach(({ element, box, pane }, index) => {
    const isOffScreen =
      box.left < 0 || box.right > innerWidth || (!pane && box.bottom > innerHeight);
    if (isOffScreen || element.scrollWidth > element.clientWidth + 1) {
      faults.push(`Clipped: ${element.textContent}`);
    }
    for (const other of texts.slice(index + 1)) {
      const width = Math.min(box.right, other.box.right) - Math.max(box.left, other.box.left);
      const height = Math.min(box.bottom, other.box.bottom) - Math.max(box.top, other.box.top);
      const isSideBySide = width <= 1 || height <= 1;
      if (other.pane === pane && !isSideBySide) {
        faults.push(`Overlap: ${element.textContent} / ${other.element.textContent}`);
      }
    }
  });

  const controls = document.querySelectorAll("button, input, textarea, [role=radio], [role=tab]");
  for (const control of [...controls].filter(isShown)) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < 43.5) faults.push(`Small target: ${control.outerHTML}`);
  }
  for (const covered of document.querySelectorAll("[aria-hidden=true] :is(button, input)")) {
    if (covered.checkVisibility({ visibilityProperty: true }))
      faults.push(`Reachable: ${covered.outerHTML}`);
  }
  return faults;
};
