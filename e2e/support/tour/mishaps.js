// Troubles that the tour brings about through the browser's own interfaces, to reach the screens that tell of them.

/** Makes a method of a browser class throw, or never answer, while `visit` runs. */
async function whileBroken(page, fault, visit) {
  const mend = await page.evaluateHandle(({ className, method, message }) => {
    const { prototype } = window[className];
    const working = prototype[method];
    const { promise: mended, resolve } = Promise.withResolvers();
    prototype[method] = function (...args) {
      if (message) throw new Error(message);
      return mended.then(() => working.apply(this, args));
    };
    return () => {
      prototype[method] = working;
      resolve();
    };
  }, fault);
  await visit();
  await mend.evaluate((run) => run());
}

export const whileFilesAreSlow = (page, visit) =>
  whileBroken(page, { className: 'Blob', method: 'arrayBuffer' }, visit);

export const whileDatabaseFails = (page, visit) =>
  whileBroken(page, { className: 'Worker', method: 'postMessage', message: 'The disk is full.' }, visit);
