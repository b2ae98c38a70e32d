/** Runs in the page, so it can use nothing from outside itself. Gives a sentence for each fault. */
export function findLayoutFaults({ minTargetPx, mayBeShortened }) {
  const CONTROLS =
    'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';
  const SLACK_PX = 1.5;
  const AXES = [
    { from: 'left', to: 'right', overflow: 'overflowX' },
    { from: 'top', to: 'bottom', overflow: 'overflowY' },
  ];
  const faults = new Set();

  const isShown = (element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
    !element.closest('[inert], svg');
  const nameOf = (element) => `“${(element.ariaLabel ?? element.textContent).slice(0, 40)}”`;
  const overlapOn = ({ from, to }, a, b) => Math.min(a[to], b[to]) - Math.max(a[from], b[from]);
  const overlaps = (a, b) => AXES.every((axis) => overlapOn(axis, a, b) > SLACK_PX);
  const sticksOut = ({ from, to }, box, frame) =>
    box[from] < frame[from] - SLACK_PX || box[to] > frame[to] + SLACK_PX;

  /** Follows a box out through all that could cut it. What a scroller hides can still be scrolled to. */
  function trace(box, parent) {
    const seen = { ...box };
    const reachable = { ...box };
    let isCut = false;
    for (let element = parent; element; element = element.parentElement) {
      const style = getComputedStyle(element);
      const frame = element.getBoundingClientRect();
      for (const axis of AXES) {
        const { from, to } = axis;
        const overflow = style[axis.overflow];
        if (overflow === 'visible' || style.display === 'inline') continue;
        if (overflow === 'auto' || overflow === 'scroll') {
          isCut ||= frame[to] - frame[from] < Math.min(minTargetPx, box[to] - box[from]) - SLACK_PX;
          Object.assign(reachable, { [from]: frame[from], [to]: frame[to] });
        }
        isCut ||= sticksOut(axis, reachable, frame);
        Object.assign(seen, {
          [from]: Math.max(seen[from], frame[from]),
          [to]: Math.min(seen[to], frame[to]),
        });
      }
    }
    return { seen, isCut };
  }

  function controlPiece(element) {
    const { offsetWidth: width, offsetHeight: height } = element;
    if (Math.min(width, height) < minTargetPx) faults.add(`${nameOf(element)} is only ${width} by ${height}`);
    if (!element.matches('input, textarea') && !element.textContent)
      faults.add(`${nameOf(element)} is blank`);
    const { seen, isCut } = trace(element.getBoundingClientRect().toJSON(), element.parentElement);
    if (isCut) faults.add(`${nameOf(element)} is clipped`);
    return { element, seen, name: nameOf(element) };
  }

  // A font's box is taller than its ink, and than a tight line.
  function inkOf({ left, right, top, bottom, height }) {
    return { left, right, top: top + height / 4, bottom: bottom - height / 4 };
  }

  function wordPieces(node) {
    const element = node.parentElement;
    const control = element.closest(CONTROLS)?.getBoundingClientRect();
    const mayBeCut = mayBeShortened.some((name) => node.data.includes(name));
    return [...node.data.matchAll(/[^\s\-–/]+/g)].flatMap(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const boxes = [...range.getClientRects()].filter(({ width }) => width > 0).map(inkOf);
      const name = `“${word}” in ${nameOf(element)}`;
      if (boxes.some(({ top }) => top > boxes[0].bottom)) faults.add(`${name} is broken across lines`);
      return boxes.map((box) => {
        const { seen, isCut } = trace(box, element);
        if (isCut && !mayBeCut) faults.add(`${name} is clipped`);
        if (!isCut && control && AXES.some((axis) => sticksOut(axis, box, control)))
          faults.add(`${name} spills out of its control`);
        return { element, seen, name };
      });
    });
  }

  const front = [...document.querySelectorAll('[aria-modal=true]')].findLast(isShown) ?? document.body;
  if (front.querySelector('[d*=NaN]')) faults.add('A drawing is blank');
  const pieces = [...front.querySelectorAll(CONTROLS)].filter(isShown).map(controlPiece);
  const texts = document.createTreeWalker(front, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const { parentElement } = texts.currentNode;
    // Icons, map pins and the sign behind a swiped row are hidden from screen readers, and are not prose.
    const isProse = !parentElement.closest('[aria-hidden=true], [role=img]:has(svg), textarea');
    if (isProse && isShown(parentElement)) pieces.push(...wordPieces(texts.currentNode));
  }

  const inSight = pieces.filter(({ seen }) => overlaps(seen, seen));
  inSight.forEach((a, i) => {
    for (const b of inSight.slice(i + 1)) {
      if (overlaps(a.seen, b.seen) && !a.element.contains(b.element))
        faults.add(`${a.name} overlaps ${b.name}`);
    }
  });
  return [...faults];
}
