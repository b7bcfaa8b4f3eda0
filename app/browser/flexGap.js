// Before Chrome 84 and Safari 14.1, `gap` is read but has no effect on a flex box. Margins on its children stand in.
function hasFlexGap() {
  const box = document.body.appendChild(document.createElement('div'));
  box.style.cssText = 'position:absolute;display:flex;flex-direction:column;gap:1px';
  box.append(document.createElement('div'), document.createElement('div'));
  const { offsetHeight } = box;
  box.remove();
  return offsetHeight === 1;
}

function imitateFlexGap() {
  const { sheet } = document.head.appendChild(document.createElement('style'));
  const known = new Set();

  function marginsFor(box) {
    const { display, flexDirection, flexWrap, rowGap, columnGap } = getComputedStyle(box);
    if (!display.endsWith('flex')) return '';
    const isRow = flexDirection === 'row';
    const beside = isRow && parseFloat(columnGap) ? `margin-right:${columnGap};` : '';
    const below = (!isRow || flexWrap === 'wrap') && parseFloat(rowGap) ? `margin-bottom:${rowGap};` : '';
    return beside + below && `${flexWrap === 'wrap' ? '*' : ':not(:last-child)'}{${beside}${below}}`;
  }

  function space([box, margins]) {
    if (!margins) return;
    if (!known.has(margins)) sheet.insertRule(`body [data-gap="${margins}"]>${margins}`);
    known.add(margins);
    box.dataset.gap = margins;
  }

  const boxesIn = node => (node instanceof HTMLElement ? [node, ...node.querySelectorAll('*')] : []);
  // All are measured before any is changed, which would have styles worked out again each time.
  const spaceWithin = nodes =>
    nodes
      .flatMap(boxesIn)
      .map(box => [box, marginsFor(box)])
      .forEach(space);
  spaceWithin([document.body]);
  new MutationObserver(changes => spaceWithin(changes.flatMap(change => [...change.addedNodes]))).observe(document.body, {
    childList: true,
    subtree: true,
  });
}

if (!hasFlexGap()) imitateFlexGap();
