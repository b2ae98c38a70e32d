const queryPermission = () => navigator.permissions.query({ name: 'geolocation' });

const TROUBLES = { granted: null, prompt: 'denied', denied: 'blocked' };

// Safari and Firefox go on saying "prompt" after a grant that lasts for this visit.
let hasBeenGranted = false;

export async function checkLocationAccess() {
  const { state } = await queryPermission();
  return state === 'prompt' && hasBeenGranted ? null : TROUBLES[state];
}

export async function askLocationAccess() {
  if ((await checkLocationAccess()) === 'denied') {
    // The timeout starts once the question is answered, so this does not wait for a position.
    hasBeenGranted = await new Promise((resolve) => {
      const onError = (error) => resolve(error.code !== error.PERMISSION_DENIED);
      navigator.geolocation.getCurrentPosition(() => resolve(true), onError, { timeout: 1000 });
    });
  }
  return checkLocationAccess();
}
