const RENDER_DELAY_MS = 32;

/** Lets the screen draw its progress and receive a Cancel tap before work that blocks the thread. */
export function waitForRender(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, RENDER_DELAY_MS));
}
