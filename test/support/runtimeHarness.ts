import { createAppRuntime } from '../../src/state/appRuntime';
import { createFakePhone } from './fakePhone';

export type RunningApp = Awaited<ReturnType<typeof launchRuntime>>;

/** Starts the app without its screens, and waits for the work that needs no time to pass. */
export async function launchRuntime(phone = createFakePhone()) {
  const waitUntilIdle = () => phone.clock.advanceBy(0);

  async function startRuntime() {
    const newRuntime = createAppRuntime(phone.createPorts());
    await newRuntime.start();
    await waitUntilIdle();
    return newRuntime;
  }

  let runtime = await startRuntime();

  return {
    phone,
    waitUntilIdle,
    get actions() {
      return runtime.actions;
    },
    get state() {
      return runtime.appStore.getState();
    },
    /** `whileStopped` runs between the end of one process and the start of the next. */
    async restartProcess(whileStopped?: () => unknown) {
      await runtime.stop();
      await whileStopped?.();
      runtime = await startRuntime();
    },
  };
}

/** For tests that need no weather, which takes most of a launch's time. */
export function launchOfflineRuntime(phone = createFakePhone()) {
  phone.setOnline(false);
  return launchRuntime(phone);
}
