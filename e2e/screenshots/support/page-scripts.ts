// These functions run in the browser, so they can use nothing outside their own bodies.

/** Imitates the phone's font size setting, which react-native-web does not have. */
export function installTextScale(textScale: number): void {
  const scaledElements = new WeakSet<Element>();

  function scaleElement(element: Element): void {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    const scaledStyle = {
      fontSize: `calc(${fontSize} * ${textScale})`,
      lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${textScale})`,
    };

    scaledElements.add(element);

    // Icons are text too, but keep their size. An animation leaves React's inline styles intact.
    if (fontFamily.startsWith('Outfit')) {
      element.animate(scaledStyle, { fill: 'forwards' });
    }
  }

  new MutationObserver(() =>
    [...document.querySelectorAll('[dir=auto], span, input, textarea')]
      .filter((element) => !scaledElements.has(element))
      .forEach(scaleElement),
  ).observe(document, { childList: true, subtree: true });
}

export function scrollListsToEnd(): void {
  for (const element of document.querySelectorAll('div')) {
    if (getComputedStyle(element).overflowY === 'auto') {
      element.scrollTop = element.scrollHeight;
    }
  }
}
