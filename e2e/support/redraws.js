// Sees what React draws again, through the hook that it offers its developer tools in every build.

function runInPage() {
  const PERFORMED_WORK = 1;
  const COMPONENT_TAGS = [0, 1, 11, 15];
  const redrawn = [];

  function* childrenOf(fiber) {
    for (let child = fiber.child; child; child = child.sibling) yield child;
  }

  function textOf(fiber) {
    if (fiber.stateNode instanceof Element) return fiber.stateNode.textContent;
    return [...childrenOf(fiber)].map(textOf).join('');
  }

  function visit(fiber) {
    if (COMPONENT_TAGS.includes(fiber.tag) && fiber.flags & PERFORMED_WORK) redrawn.push(textOf(fiber));
    // React shares the children between two commits where it skipped them.
    else if (fiber.child !== fiber.alternate?.child) for (const child of childrenOf(fiber)) visit(child);
  }

  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_, root) => window.isWatchingRedraws && visit(root.current),
  };
  window.takeRedraws = () => redrawn.splice(0);
}

/** Call it before the app opens. */
export const installRedrawWatch = (page) => page.addInitScript(runInPage);

/** The text of each outermost component that was drawn again during `act`. */
export async function redrawnDuring(page, act) {
  await page.evaluate(() => (window.isWatchingRedraws = true));
  await act();
  return page.evaluate(() => {
    window.isWatchingRedraws = false;
    return window.takeRedraws();
  });
}

/** The texts of the gauge and of the Power figure, which are all that a monitor's frame may redraw. */
export const POWER_FIGURES = /^(Power|Charge|Charging|\d+ ?[%W])/;
