const pendingValuesByControl = new WeakMap<object, Promise<unknown>>();

/** Delays the submission of the form that owns `control` until `update` has set a field's value. */
export function registerPendingValue(control: object, update: Promise<void>): void {
  pendingValuesByControl.set(control, Promise.all([pendingValuesByControl.get(control), update]));
}

export async function waitForPendingValues(control: object): Promise<void> {
  await pendingValuesByControl.get(control);
}
